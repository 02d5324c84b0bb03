// Owns a stack for its parent process. The IPC channel closes however the parent ends, a crash
// or SIGKILL included, and this process then stops the stack.
import { startStack } from './stack.mjs';

const disconnected = new Promise(resolve =>
  process.connected ? process.once('disconnect', resolve) : resolve(),
);
const { stop, ...stack } = await startStack(JSON.parse(process.argv[2]));
try {
  if (process.connected) {
    process.send(stack);
  }
  await disconnected;
} finally {
  await stop();
}
