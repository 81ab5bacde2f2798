import type { IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';

/** Sends the handshake to the Socket.IO process, then copies bytes in both directions. */
export function forwardWebSocket(
  request: IncomingMessage,
  client: Duplex,
  socketUrl: string,
): void {
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );

  const { hostname, port } = new URL(socketUrl);
  const upstream = connect(Number(port), hostname);
  upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
  pipeline(client, upstream, client, () => upstream.destroy());
}
