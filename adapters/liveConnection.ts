import { io } from 'socket.io-client';

import type { LiveConnection, LiveConnectionOptions } from '@/lib/device/Device';

/** The library's default of 5 s would keep the radio busy through hours without a signal. */
const MAX_RECONNECTION_DELAY_MS = 30_000;

/** Uses no native module, so it also runs under Node and in a browser. */
export function createLiveConnection(
  apiUrl: string,
  { getAccessToken, onChange }: LiveConnectionOptions,
): LiveConnection {
  // `io` reads a path in its first argument as a namespace, so a path in `apiUrl` goes to `path`.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: async (sendAuth) => sendAuth({ token: await getAccessToken().catch(() => null) }),
  });
  let isTokenAccepted = false;
  socket.on('project_changed', () => onChange());
  socket.on('connect', () => {
    isTokenAccepted = true;
    onChange();
  });
  socket.on('connect_error', () => {
    if (socket.active || !isTokenAccepted) return;
    // The token expired before this reconnect. A sync refreshes it and then calls `connect`. Only
    // the first rejection starts one, so a server that rejects every token causes no loop.
    isTokenAccepted = false;
    onChange();
  });

  return {
    connect() {
      // An active socket is connected or reconnects by itself. A rejected token deactivates it.
      if (!socket.active) socket.connect();
    },
    disconnect() {
      socket.disconnect();
    },
  };
}
