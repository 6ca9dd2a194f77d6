import { existsSync } from 'node:fs';
import path from 'node:path';

import sirv from 'sirv';

import { serveOnLoopback } from '../../tests/support/loopbackServer';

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

export const SEED_PAGE = '/?seed';
const SEED_EXPORT = 'bench/apps/seed/dist';

/** Serves a web export on loopback, as any static host would, with the seed page on the same origin. */
export function serveExport(folder) {
  const app = sirv(folder, { single: true, dev: true, ignores: false });
  const seedPage = sirv(SEED_EXPORT, { dev: true });
  return serveOnLoopback((request, response) => {
    const isSeeding =
      request.url === SEED_PAGE || (request.url !== '/' && existsSync(SEED_EXPORT + request.url));
    (isSeeding ? seedPage : app)(request, response);
  });
}
