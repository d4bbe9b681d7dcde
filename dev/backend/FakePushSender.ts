import type { PushData, PushSender } from '@homestand/server/alerts/PushSender';

interface SentPush {
  token: string;
  title: string;
  body: string;
  data: PushData;
}

/** Logs and stores each message. It also passes it to `delegate`, so alerts still reach the app. */
export class FakePushSender implements PushSender {
  readonly messages: SentPush[] = [];
  private readonly delegate: PushSender;
  private readonly logLine?: (line: string) => void;

  constructor(delegate: PushSender, logLine?: (line: string) => void) {
    this.delegate = delegate;
    this.logLine = logLine;
  }

  async send(token: string, title: string, body: string, data: PushData): Promise<void> {
    await this.delegate.send(token, title, body, data);
    this.messages.push({ token, title, body, data });
    this.logLine?.(`Push to ${token}: ${title}: ${body}`);
  }
}
