import { createWriteStream, mkdirSync } from 'node:fs';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { createOrganization } from '../support/organization.mjs';
import { startStack } from '../support/stack.mjs';
import { createBackup, runQuery } from './serverData.mjs';

const LOG_DIRECTORY = 'build/convergence';

/** Starts a stack for one test file, outside Jest's sandbox, and hands it in as `global.backend`. */
export default class BackendEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    mkdirSync(LOG_DIRECTORY, { recursive: true });
    const log = createWriteStream(`${LOG_DIRECTORY}/server.log`);
    const stack = await startStack({
      previewMode: null,
      onServerLogLine: line => log.write(`${line}\n`),
    });
    const backup = createBackup(stack.environment);
    this.stopStack = () => backup.discard().finally(stack.stop);
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () =>
        this.stopStack().finally(() => process.exit(1)),
      );
    }

    this.global.backend = {
      ...stack,
      createOrganization: () => createOrganization(stack),
      runQuery: sql => runQuery(stack.environment.DATABASE_URL, sql),
      backup,
    };
  }

  async teardown() {
    await this.stopStack?.();
    await super.teardown();
  }
}
