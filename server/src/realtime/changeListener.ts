import type { Pool, PoolClient } from 'pg';
import { NOTIFICATION_CHANNEL, type ChangeNotification } from './publish.ts';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;

interface ChangeHandlers {
  onNotification(notification: ChangeNotification): void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect(): void;
}

/** Holds one LISTEN connection and replaces it when it drops. Returns the function that stops listening. */
export async function startChangeListener(pool: Pool, handlers: ChangeHandlers): Promise<() => void> {
  let activeClient: PoolClient | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function releaseClient(): void {
    activeClient?.release(true);
    activeClient = null;
  }

  function scheduleReconnect(): void {
    releaseClient();
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => void connectClient().then(() => handlers.onReconnect(), scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  async function connectClient(): Promise<void> {
    const client = await pool.connect();
    activeClient = client;
    if (isStopped) return releaseClient();
    client.on('notification', ({ payload = '' }) => handlers.onNotification(JSON.parse(payload) as ChangeNotification));
    await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    client.once('end', scheduleReconnect);
  }

  // A connection that only listens would never notice that its peer has gone silent.
  function probeClient(): void {
    const client = activeClient;
    client?.query('SELECT 1').catch(() => client === activeClient && releaseClient());
  }

  await connectClient();
  const probeTimer = setInterval(probeClient, PROBE_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(probeTimer);
    clearTimeout(reconnectTimer);
    releaseClient();
  };
}
