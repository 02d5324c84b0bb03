import { once } from 'node:events';
import { connect, createServer } from 'node:net';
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

/**
 * Returns a free port that stays reserved until this process ends. An open connection on it keeps
 * the kernel from assigning it again, while a server with SO_REUSEADDR can still listen on it.
 */
export async function reserveFreePort() {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  connect(port, LOOPBACK_HOST).unref();
  const [acceptedSocket] = await once(server, 'connection');
  acceptedSocket.unref();
  server.close();
  return port;
}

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
