import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A file as the import routes take it. */
export const upload = (file: string | Uint8Array) => ({
  content: Buffer.from(file).toString('base64'),
});

/** A club's booking system on loopback. Assign `answer` to change what it does. */
export async function startBookingSystem(host = '127.0.0.1') {
  const server = createServer((request, response) => {
    system.requests += 1;
    system.answer(request, response);
  });
  await once(server.listen(0, host), 'listening');
  const system = {
    server,
    url: `http://${host}:${(server.address() as AddressInfo).port}/bookings`,
    requests: 0,
    answer: ((_, response) => response.end('[]')) as RequestListener,
    serve(body: string | object[]) {
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      system.answer = (_, response) => response.end(text);
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
  return system;
}
