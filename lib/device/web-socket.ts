export interface WebSocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(code: number): void;
}

export interface WebSocketConnection {
  send(text: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface WebSocketAdapter {
  connect(url: string, handlers: WebSocketHandlers): WebSocketConnection;
}
