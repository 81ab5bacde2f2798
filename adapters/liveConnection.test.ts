import { io } from 'socket.io-client';

import { createLiveConnection } from './liveConnection';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function createConnection({ apiUrl = 'https://example.com', getAccessToken = jest.fn() } = {}) {
  const socket = { active: false, on: jest.fn(), connect: jest.fn() };
  io.mockReturnValue(socket);
  const connection = createLiveConnection(apiUrl, { getAccessToken, onChange: jest.fn() });
  const [origin, { path, auth }] = io.mock.lastCall;
  return { connection, socket, origin, path, getHandshakeAuth: () => new Promise(auth) };
}

test('a path in the API URL prefixes the socket path', () => {
  expect(createConnection({ apiUrl: 'https://example.com/api' })).toMatchObject({
    origin: 'https://example.com',
    path: '/api/socket.io',
  });
});

test('each handshake carries the current token', async () => {
  const getAccessToken = jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  const { getHandshakeAuth } = createConnection({ getAccessToken });
  await getHandshakeAuth();

  expect(await getHandshakeAuth()).toEqual({ token: 'second' });
});

test('a token read error does not stall the handshake', async () => {
  const getAccessToken = jest.fn().mockRejectedValue(new Error('keychain is locked'));

  expect(await createConnection({ getAccessToken }).getHandshakeAuth()).toEqual({ token: null });
});

test('an active socket is not connected a second time', () => {
  const { connection, socket } = createConnection();
  connection.connect();
  socket.active = true;

  connection.connect();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});
