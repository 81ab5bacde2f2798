import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

import cors from 'cors';
import express, { type Request, type Response } from 'express';

import { LOOPBACK_HOST } from '../addresses';
import { applyFault } from './applyFault';
import { createExchange } from './exchange';
import type { FaultRule } from './faults';
import { forwardRequest } from './forwarding';
import { forwardWebSocket } from './forwardWebSocket';
import { createPanelRouter, type PanelOptions } from './panelRouter';
import { RequestLog, type RequestLogEntry } from './requestLog';
import { type RuleHandle, RuleSet } from './ruleSet';

interface FaultProxyOptions extends PanelOptions {
  host: string;
  port: number;
  apiUrl: string;
  socketUrl: string;
}

export interface FaultProxy {
  url: string;
  addRule(rule: FaultRule): RuleHandle;
  clearRules(): void;
  /** Returns the logged requests in order of arrival, without preflights and panel requests. */
  getRequests(): RequestLogEntry[];
  getPeakUploadCount(): number;
  /** Also resets the peak upload count. */
  clearRequests(): void;
  closeWebSockets(): void;
  stop(): Promise<void>;
}

export async function startFaultProxy(options: FaultProxyOptions): Promise<FaultProxy> {
  const rules = new RuleSet();
  const log = new RequestLog();
  const webSockets = new Set<Duplex>();

  // The panel's state holds sign-in codes, so other sites in the browser must not read it.
  function isPreviewOrigin(origin = ''): boolean {
    return ['localhost', LOOPBACK_HOST, options.host].includes(URL.parse(origin)?.hostname ?? '');
  }

  async function handleRequest(request: Request, response: Response): Promise<void> {
    const logEntry = log.addEntry(request.method, request.path, response);
    request.headers['x-forwarded-for'] = request.ip;
    try {
      const exchange = await createExchange(request, response, logEntry, options.apiUrl);
      const fault = rules.selectFault(exchange);
      await (fault ? applyFault(exchange, fault) : forwardRequest(exchange));
    } catch {
      // The client or the server disconnected, and the client must see a network failure.
      response.destroy();
    }
  }

  function closeWebSockets(): void {
    for (const socket of webSockets) socket.destroy();
  }

  const app = express()
    .use(cors({ origin: (origin, done) => done(null, isPreviewOrigin(origin)), maxAge: 600 }))
    .use('/__dev', createPanelRouter(rules, options))
    .use(handleRequest);

  const server = createServer(app).on('upgrade', (request, socket) => {
    if (!request.url?.startsWith('/socket.io') || rules.blocksHandshake(request.url)) {
      socket.destroy();
      return;
    }
    webSockets.add(socket);
    socket.once('close', () => webSockets.delete(socket));
    forwardWebSocket(request, socket, options.socketUrl);
  });
  await once(server.listen(options.port, options.host), 'listening');

  return {
    url: `http://${options.host}:${(server.address() as AddressInfo).port}`,
    addRule: (rule) => rules.addRule(rule),
    clearRules: () => rules.clear(),
    getRequests: () => [...log.entries],
    getPeakUploadCount: () => log.peakUploadCount,
    clearRequests: () => log.clear(),
    closeWebSockets,
    async stop() {
      server.close();
      server.closeAllConnections();
      closeWebSockets();
      await once(server, 'close');
    },
  };
}
