import { createMailboxApp } from './mailboxPage.ts';
import { startBackend } from './startBackend.ts';

// Only these variables are read, so that a real SMTP_URL or JWT_SECRET in the shell is never used for development.
const { DATABASE_URL = '', PUBLIC_URL = '', HOST = '', PORT = '', MAILBOX_PORT, LOG_LEVEL = 'warn' } = process.env;

const backend = await startBackend(
  { DATABASE_URL, PUBLIC_URL, HOST, PORT, LOG_LEVEL },
  ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  console.log,
);
const mailboxServer = createMailboxApp(backend.mailbox.messages).listen(Number(MAILBOX_PORT), '127.0.0.1');

await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
mailboxServer.close().closeAllConnections();
await backend.close();
