import {
  INVALID_TOKEN_CLOSE_CODE,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  TOKEN_PROTOCOL_PREFIX,
  type ClientMessage,
  type ServerMessage,
} from '@homestand/domain/api/socketMessages';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
export const HEARTBEAT_INTERVAL_MS = 20_000;

interface SocketOptions {
  apiUrl: string;
  getToken(): string | null;
  /** Listeners get a message only after this resolves. */
  getResumption?(): Promise<void> | null;
  onOpen(): void;
  onTokenRejected(token: string | null): void;
}

/** Exponential backoff. `jitter` in [0, 1] spreads out the clients of a restarted server. */
export function getReconnectDelayMs(failureCount: number, jitter: number): number {
  return (Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount) * (1 + jitter)) / 2;
}

/** The app's one WebSocket. After each reconnect it subscribes again, and the "subscribed" reply triggers catch-up. */
export class SocketClient {
  private options: SocketOptions | null = null;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly subscriberCounts = new Map<string, number>();
  private readonly listeners = new Set<(message: ServerMessage) => void>();

  start(options: SocketOptions): () => void {
    this.options = options;
    this.reconnect();
    return () => {
      this.options = null;
      this.closeSocket();
    };
  }

  addListener(listener: (message: ServerMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the function that unsubscribes. The topic stays subscribed while any caller holds it. */
  subscribe(topic: string): () => void {
    this.changeSubscriberCount(topic, 1);
    return () => this.changeSubscriberCount(topic, -1);
  }

  /** Replaces the socket at once: one that was open in the background can be dead and still look open. */
  reconnect(): void {
    this.closeSocket();
    const { options } = this;
    if (!options) return;
    const token = options.getToken();
    const protocols = token === null ? [SOCKET_PROTOCOL] : [SOCKET_PROTOCOL, TOKEN_PROTOCOL_PREFIX + token];
    const socket = new WebSocket(options.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH, protocols);
    this.socket = socket;
    this.restartHeartbeat();

    socket.onopen = () => {
      options.onOpen();
      for (const topic of this.subscriberCounts.keys()) this.sendMessage({ type: 'subscribe', topic });
    };
    socket.onmessage = async (event) => {
      this.failureCount = 0;
      this.restartHeartbeat();
      const message = JSON.parse(event.data as string) as ServerMessage;
      await options.getResumption?.();
      // A replaced socket may have been another account's.
      if (this.socket === socket) this.listeners.forEach((listener) => listener(message));
    };
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onclose = (event) => {
      this.closeSocket();
      this.setTimer(() => this.reconnect(), getReconnectDelayMs(this.failureCount++, Math.random()));
      if (event.code === INVALID_TOKEN_CLOSE_CODE) options.onTokenRejected(token);
    };
  }

  private changeSubscriberCount(topic: string, difference: 1 | -1): void {
    const previousCount = this.subscriberCounts.get(topic) ?? 0;
    this.subscriberCounts.set(topic, previousCount + difference);
    if (previousCount === 0) this.sendMessage({ type: 'subscribe', topic });
    if (previousCount + difference > 0) return;
    this.subscriberCounts.delete(topic);
    this.sendMessage({ type: 'unsubscribe', topic });
  }

  /** Pings after one interval with no message, and reconnects after a second. */
  private restartHeartbeat(): void {
    this.setTimer(() => {
      this.sendMessage({ type: 'ping' });
      this.setTimer(() => this.reconnect(), HEARTBEAT_INTERVAL_MS);
    }, HEARTBEAT_INTERVAL_MS);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private sendMessage(message: ClientMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(message));
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}

export const socketClient = new SocketClient();
