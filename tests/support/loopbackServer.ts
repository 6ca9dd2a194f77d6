import { once } from 'node:events';
import http from 'node:http';

/** An HTTP server on a free loopback port. Closing it also ends replies that are still open. */
export async function serveOnLoopback(handle) {
  const server = http.createServer(handle);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
