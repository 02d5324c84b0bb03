import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './SetupError.mjs';

export const LOOPBACK_HOST = '127.0.0.1';

export const getLocalUrl = port => `http://${LOOPBACK_HOST}:${port}`;

async function bindAndRelease(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export const findFreePort = () => bindAndRelease(0);

/** Returns the port in the environment variable `variableName`, or `defaultPort`, if it is free. */
export async function requireFreePort(variableName, defaultPort) {
  const port = process.env[variableName] ?? defaultPort;
  try {
    return await bindAndRelease(Number(port));
  } catch (error) {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program on it, or set ${variableName} to a free port.`
        : `Cannot listen on port ${port} (${error.code}): set ${variableName} to a free port.`,
    );
  }
}
