import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

export function getAppFilePath(url: string) {
  const { pathname } = new URL(url, 'http://localhost');
  return path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
}

/** Serves the web export of the development entry on a free loopback port. */
export async function serveAppFiles() {
  const server = createServer((request, response) =>
    readFile(getAppFilePath(request.url)).then(
      (content) => response.end(content),
      () => response.writeHead(404).end(),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
