import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCommand } from '../native/expoCommand';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Exports the dev entry for the browser, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'a320-preview-'));
  runExpoCommand('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], 'dev');

  const server = createServer((request, response) => {
    // URL parsing removes ".." segments, so the path stays inside outputDirectory.
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(outputDirectory, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (body) => response.writeHead(200, { 'Content-Type': contentType }).end(body),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    async close() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
