import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/stack/addresses';

interface TcpRelay {
  /** The service's URL, with the relay's host and port. */
  url: string;
  /** Calls `callback` once, when a client has sent `text` and cannot have received the reply. */
  onNextMessage(text: string, callback: () => void): void;
  /** Closes every connection, and refuses new ones until `allowConnections` is called. */
  blockConnections(): void;
  allowConnections(): void;
  stop(): Promise<void>;
}

/** Forwards a loopback port to a service, so that a test can close only its own connections. */
export async function startTcpRelay(serviceUrl: string, defaultPort: number): Promise<TcpRelay> {
  const { hostname, port } = new URL(serviceUrl);
  const clients = new Set<Socket>();
  let trigger: { text: string; callback: () => void } | null = null;
  let isBlocked = false;

  function checkTrigger(chunk: Buffer): void {
    if (!trigger || !chunk.includes(trigger.text)) return;
    const { callback } = trigger;
    trigger = null;
    callback();
  }

  function forwardConnection(client: Socket): void {
    const upstream = connect({ host: hostname, port: Number(port || defaultPort), noDelay: true });
    clients.add(client);
    client.pipe(upstream).pipe(client);
    client.on('data', checkTrigger);
    client.on('close', () => {
      clients.delete(client);
      // Unlike `destroy`, this still delivers the bytes that the client has sent.
      upstream.end().resume();
    });
    for (const socket of [client, upstream]) socket.on('error', () => client.destroy());
  }

  function blockConnections(): void {
    isBlocked = true;
    for (const client of clients) client.destroy();
  }

  const server = createServer({ noDelay: true }, (client) =>
    isBlocked ? client.destroy() : forwardConnection(client),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const url = new URL(serviceUrl);
  url.host = `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    onNextMessage(text, callback) {
      trigger = { text, callback };
    },
    blockConnections,
    allowConnections() {
      isBlocked = false;
    },
    async stop() {
      blockConnections();
      await once(server.close(), 'close');
    },
  };
}
