import type { WebSocketHandlers } from '@/lib/device/web-socket';

interface FakeConnection {
  url: string;
  sentMessages: any[];
  isClosed: boolean;
  handlers: WebSocketHandlers;
}

/** A connection stays pending until the test accepts it. Wrap the calls in `act`. */
export function createFakeWebSocket() {
  const connections: FakeConnection[] = [];
  const getConnection = () => connections.at(-1)!;
  const receiveMessage = (message: object) =>
    getConnection().handlers.onMessage(JSON.stringify(message));
  return {
    connections,
    getConnection,
    receiveMessage,
    connect(url: string, handlers: WebSocketHandlers) {
      const connection: FakeConnection = { url, sentMessages: [], isClosed: false, handlers };
      connections.push(connection);
      return {
        send: (text: string) => void connection.sentMessages.push(JSON.parse(text)),
        close: () => void (connection.isClosed = true),
      };
    },
    acceptConnection() {
      getConnection().handlers.onOpen();
      receiveMessage({ type: 'refetch' });
    },
    dropConnection: (code = 1006) => getConnection().handlers.onClose(code),
  };
}
