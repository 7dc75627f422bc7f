// Starts the dev server and Metro: on loopback, or with --phone on the local network.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { EXPO_ENV } from './expo.mjs';

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    host: { type: 'string' },
    port: { type: 'string', default: '8080' },
  },
});

function findLocalNetworkAddress() {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!networkInterface) {
    throw new Error('no local network address found: connect to a network, or pass --host ADDRESS');
  }
  return networkInterface.address;
}

const host = options.host ?? (options.phone ? findLocalNetworkAddress() : 'localhost');
const serverPort = Number(options.port);
const metroPort = serverPort + 1;
const serverUrl = `http://${host}:${serverPort}`;

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: {
        HTTP_ADDR: `${options.phone ? '' : '127.0.0.1'}:${serverPort}`,
        PUBLIC_URL: serverUrl,
        PREVIEW_URL: `http://localhost:${metroPort}`,
      },
    },
    {
      name: 'app',
      command: `expo start --port ${metroPort} ${options.phone ? '--lan' : '--localhost'}`,
      env: {
        ...EXPO_ENV,
        EXPO_PUBLIC_API_URL: serverUrl,
        EXPO_PUBLIC_FOLDER: 'dev/pages',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['cyan', 'yellow'] },
);

result.catch(() => {
  process.exitCode = 1;
});
