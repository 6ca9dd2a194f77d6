import { once } from 'node:events';
import { existsSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const onPath = (name) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium'),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };

const SEED_EXPORT = 'bench/apps/seed/dist';

/** Serves a web export on loopback, as any static host would, with the seed page on the same origin. */
export async function serveExport(folder) {
  const app = sirv(folder, { single: true, dev: true, ignores: false });
  const seedPage = sirv(SEED_EXPORT, { dev: true });
  const server = http.createServer((request, response) => {
    const isSeeding =
      request.url === '/?seed' || (request.url !== '/' && existsSync(SEED_EXPORT + request.url));
    (isSeeding ? seedPage : app)(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
