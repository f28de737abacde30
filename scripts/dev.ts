// The demo server, restarted on every change, and Expo's bundler, behind one address. The web app
// then meets its API on its own origin, as it does in production.
import { spawn } from 'node:child_process';
import { createServer, type IncomingMessage, request } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { freePort } from '../apps/server/src/testing/free-port';
import { EXPO, EXPO_ENV } from './build';

const HOST = 'localhost';
const port = Number(process.env.PORT ?? 3000);
const address = `http://${HOST}:${port}`;
const [apiPort, expoPort] = await Promise.all([freePort(), freePort()]);

const portFor = ({ url }: IncomingMessage) => (url?.startsWith('/api/') ? apiPort : expoPort);

const front = createServer((incoming, outgoing) => {
  const { method, url: path, headers } = incoming;
  const onward = request({ host: HOST, port: portFor(incoming), method, path, headers }, (reply) =>
    reply.pipe(outgoing.writeHead(reply.statusCode ?? 502, reply.headers)),
  );
  onward.on('error', () => {
    if (outgoing.headersSent) outgoing.destroy();
    else outgoing.writeHead(502, { refresh: '2' }).end('Starting…');
  });
  incoming.pipe(onward);
});

front.on('upgrade', (incoming, socket, head) => {
  const onward = connect(portFor(incoming), HOST);
  const headers = Object.entries(incoming.headers).map(
    ([name, value]) => `${name}: ${String(value)}`,
  );
  onward.write([`GET ${incoming.url} HTTP/1.1`, ...headers, '', ''].join('\r\n'));
  onward.write(head);
  pipeline(socket, onward, socket, () => undefined);
});

front.listen(port, '127.0.0.1', () => {
  const children = [
    spawn(
      process.execPath,
      ['--import=tsx', '--watch', '--watch-preserve-output', 'apps/server/src/cli/main.ts', 'demo'],
      {
        env: { ...process.env, PORT: String(apiPort), PUBLIC_URL: address },
        stdio: ['ignore', 'inherit', 'inherit'],
      },
    ),
    spawn(process.execPath, [EXPO, 'start', '--port', String(expoPort)], {
      cwd: 'apps/mobile',
      env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: address },
      stdio: 'inherit',
    }),
  ];
  process.on('exit', () => children.forEach((child) => child.kill()));
  for (const child of children) child.on('exit', (code) => process.exit(code));
  process.on('SIGINT', () => process.exit()).on('SIGTERM', () => process.exit());
});
