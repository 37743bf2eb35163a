import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(__dirname, '..', '..', 'dev', 'dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Serves the output of `npm run build:preview`. Every route gets `index.html`. */
export async function startPreviewServer() {
  const server = createServer((request, response) => {
    const requestedPath = path.join(
      PREVIEW_DIRECTORY,
      new URL(request.url!, 'http://localhost').pathname,
    );
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(PREVIEW_DIRECTORY, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    createReadStream(filePath).pipe(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
