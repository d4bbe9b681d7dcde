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
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function releaseClient(): void {
    clearTimeout(probeTimer);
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
    scheduleProbe(client);
  }

  // A connection that only listens would never notice that its peer has gone silent.
  // pg deprecates overlapping queries on one client, so each probe is scheduled when the previous query has returned.
  function scheduleProbe(client: PoolClient): void {
    if (client !== activeClient) return;
    probeTimer = setTimeout(() => {
      client.query('SELECT 1').then(
        () => scheduleProbe(client),
        () => client === activeClient && releaseClient(),
      );
    }, PROBE_INTERVAL_MS);
  }

  await connectClient();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    releaseClient();
  };
}
