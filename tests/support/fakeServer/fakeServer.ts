import { ReadableStream } from 'node:stream/web';
import { URL } from 'node:url';

import {
  buildChecklist,
  buildEquipment,
  buildProject,
  buildTemplate,
  TEAMMATE,
  USER,
} from './records';
import { createRecordStore } from './recordStore';

export const SIGN_IN_CODE = '12345678';

const INVALID_TOKEN = { status: 401, body: { code: 'invalid_token', reason: 'token is invalid' } };
const INVALID_CODE = { status: 401, body: { code: 'invalid_code', reason: 'code is invalid' } };
const NOT_FOUND = { status: 404, body: { code: 'not_found', reason: 'file does not exist' } };

/**
 * A stub of the HTTP API that accepts every item unless a test says otherwise. It applies none of
 * the server's rules: tests/integration covers those against the real server.
 */
export function createFakeServer() {
  const store = createRecordStore();
  const tokenVersions = { access: 0, refresh: 0 };
  const server = {
    ...store,
    apiUrl: 'https://api.test',
    pageSize: 2000,
    /** Every request, as {method, path, query, token, body}. */
    requests: [],
    /** Every outbox item received, including rejected ones and repeats. */
    receivedItems: [],
    /** Assign `(request, handleRequest) => ({status, body})`. Undefined gives the usual response. */
    interceptRequest: null,
    /** Assign `(item) => ({code, reason})` to reject an item. A falsy result accepts it. */
    rejectItem: null,
    expireAccessTokens: () => (tokenVersions.access += 1),
    expireSessions() {
      tokenVersions.access += 1;
      tokenVersions.refresh += 1;
    },
    async fetch(url, { method, headers, body }) {
      const { pathname: path, searchParams: query } = new URL(url);
      const token = headers.Authorization?.replace('Bearer ', '');
      const parsedBody = typeof body === 'string' ? JSON.parse(body) : body;
      const request = { method, path, query, token, body: parsedBody };
      server.requests.push(request);
      const response = await server.interceptRequest?.(request, handleRequest);
      return createFetchResponse(response || handleRequest(request));
    },
  };

  function createToken(type, user) {
    return `${type}:${user.id}:${tokenVersions[type]}`;
  }

  function createTokens(user) {
    return { accessToken: createToken('access', user), refreshToken: createToken('refresh', user) };
  }

  function handleRequest(request) {
    const { method, path, query, token, body } = request;
    if (path.startsWith('/auth/')) return handleAuthRequest(request);
    const user = [USER, TEAMMATE].find((candidate) => token === createToken('access', candidate));
    if (!user) return INVALID_TOKEN;

    if (path === '/sync') {
      return { status: 200, body: store.getSyncPage(user.id, query.get('since'), server.pageSize) };
    }
    if (path === '/outbox/batch') {
      return { status: 200, body: { results: body.items.map((item) => handleItem(item, user)) } };
    }
    if (path === '/outbox') {
      const { status, ...result } = handleItem(body, user);
      return { status, body: result };
    }
    if (method === 'PUT') {
      store.filesByPath.set(path, body);
      return { status: 200, body: { photoId: path.replace('/photos/', '') } };
    }
    const bytes = store.filesByPath.get(path);
    return bytes ? { status: 200, body: bytes } : NOT_FOUND;
  }

  function handleAuthRequest({ path, token, body }) {
    if (path === '/auth/verify') {
      const user = [USER, TEAMMATE].find(({ email }) => email === body.email);
      if (!user || body.code !== SIGN_IN_CODE) return INVALID_CODE;
      return { status: 200, body: { ...createTokens(user), user } };
    }
    if (path === '/auth/refresh') {
      const user = [USER, TEAMMATE].find((owner) => token === createToken('refresh', owner));
      return user ? { status: 200, body: createTokens(user) } : INVALID_TOKEN;
    }
    return { status: 204, body: '' };
  }

  function handleItem(item, user) {
    server.receivedItems.push(item);
    const rejection = server.rejectItem?.(item);
    if (rejection) return { status: 409, itemId: item.id, record: null, ...rejection };
    return { status: 200, itemId: item.id, record: storeItem(item, user) };
  }

  function storeItem({ id, kind, entityId, payload }, user) {
    if (kind === 'answer_upsert') return store.addAnswer({ ...payload, revisionId: id });
    if (kind === 'photo_meta') return store.addPhoto({ ...payload, id: entityId });
    if (kind === 'submit') return store.recordSubmit({ ...payload, submittedBy: user.id });
    return store.updateRecord('photos', entityId, { ...payload, id: entityId, deleted: true });
  }

  return server;
}

/** A server with one project: checklist-1 on AHU-1 and checklist-2 on AHU-2, both unanswered. */
export function createFakeServerWithProject(template = buildTemplate()) {
  const server = createFakeServer();
  server.addRecords({
    projects: [buildProject()],
    equipment: [
      buildEquipment(),
      buildEquipment({ id: 'equipment-2', tag: 'AHU-2', name: 'Ward air handler' }),
    ],
    templates: [template],
    checklists: [
      buildChecklist(),
      buildChecklist({ id: 'checklist-2', equipmentId: 'equipment-2' }),
    ],
  });
  server.addReferenceImage('image-1');
  return server;
}

/** `body` is bytes, text such as an HTML page, or a value to send as JSON. */
function createFetchResponse({ status, body }) {
  const isRaw = typeof body === 'string' || ArrayBuffer.isView(body);
  const bytes = Buffer.from(isRaw ? body : JSON.stringify(body));
  return { status, text: async () => bytes.toString(), body: ReadableStream.from([bytes]) };
}
