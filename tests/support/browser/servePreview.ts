import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { getLoopbackUrl, LOOPBACK_HOST } from '@/dev/stack/addresses';

/** Builds the static preview and serves it at PREVIEW_URL. Returns Playwright's global teardown. */
export default async function servePreview(): Promise<() => Promise<void>> {
  await using startupCleanup = new AsyncDisposableStack();

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bluetag-preview-'));
  startupCleanup.defer(() => rm(outputDirectory, { recursive: true, force: true }));
  await promisify(execFile)('npm', ['run', 'build:preview', '--', '--output-dir', outputDirectory]);

  const server = express().use(express.static(outputDirectory)).listen(0, LOOPBACK_HOST);
  await once(startupCleanup.use(server), 'listening');
  process.env.PREVIEW_URL = getLoopbackUrl((server.address() as AddressInfo).port);

  const cleanup = startupCleanup.move();
  return () => cleanup.disposeAsync();
}
