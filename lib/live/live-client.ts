import type { SubscribedBox, WebSocketProtocol } from '@/lib/api/generated';
import { useSessionStore } from '@/lib/auth/session-store';
import { refreshAccessToken } from '@/lib/auth/token-refresh';
import type { WebSocketAdapter, WebSocketConnection } from '@/lib/device/web-socket';

export type LiveMessage = WebSocketProtocol['event'] | WebSocketProtocol['notice'];

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat after 25 s without a message.
const IDLE_TIMEOUT_MS = 60_000;

/** The jitter keeps the clients of a restarted server from returning all at once. */
function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function parseMessage(text: string): LiveMessage | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Keeps one authenticated connection to `WS /events` between `connect` and `disconnect`. */
export class LiveClient {
  private connection: WebSocketConnection | null = null;
  private isOpen = false;
  private boxes: SubscribedBox[] = [];
  private failureCount = 0;
  /** The timeout of the current connection, or the delay before the next. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly webSocket: WebSocketAdapter,
    private readonly url: string,
    private readonly onMessage: (message: LiveMessage) => void,
  ) {}

  /** Connects at once, also during a retry delay. An existing connection is kept. */
  connect(): void {
    if (this.connection) return;
    this.startTimer(CONNECT_TIMEOUT_MS, () => this.scheduleRetry());
    this.connection = this.webSocket.connect(this.url, {
      onOpen: () => this.handleOpen(),
      onMessage: (text) => this.handleMessage(text),
      onClose: (code) => this.handleClose(code),
    });
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = null;
    this.isOpen = false;
  }

  setBoxes(boxes: SubscribedBox[]): void {
    this.boxes = boxes;
    this.sendMessage({ type: 'subscribe', boxes });
  }

  private handleOpen(): void {
    const { session } = useSessionStore.getState();
    if (!session) return this.disconnect();
    this.isOpen = true;
    this.sendMessage({ type: 'authenticate', access_token: session.accessToken });
    this.sendMessage({ type: 'subscribe', boxes: this.boxes });
  }

  private handleMessage(text: string): void {
    const message = parseMessage(text);
    if (!message) return this.scheduleRetry();
    if (message.type === 'refetch') this.failureCount = 0;
    this.startTimer(IDLE_TIMEOUT_MS, () => this.scheduleRetry());
    this.onMessage(message);
  }

  private handleClose(code: number): void {
    // A refused refresh ends the session; after any other failure the next attempt repeats it.
    if (code === UNAUTHENTICATED_CLOSE_CODE) refreshAccessToken().catch(() => undefined);
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    this.disconnect();
    this.startTimer(computeRetryDelayMs(this.failureCount), () => this.connect());
    this.failureCount += 1;
  }

  private sendMessage(message: WebSocketProtocol['client_message']): void {
    if (this.isOpen) this.connection?.send(JSON.stringify(message));
  }

  private startTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
