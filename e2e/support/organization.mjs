import { randomUUID } from 'node:crypto';
import { runAislemark } from '../../dev/stack/backend.mjs';
import { createApiClient } from './apiClient.mjs';

const createEmail = role => `${role}-${randomUUID().slice(0, 8)}@example.com`;

/** Creates an empty organization through the CLI. Its users are signed-in API clients. */
export async function createOrganization(stack) {
  const runCommand = args => runAislemark(args, stack.environment);
  const supervisorEmail = createEmail('supervisor');
  const { organizationId } = await runCommand([
    'create-organization',
    '--name=Test Beverages',
    `--supervisor-email=${supervisorEmail}`,
  ]);
  const supervisor = await createApiClient(stack, supervisorEmail);

  return {
    id: organizationId,
    supervisor,
    async inviteUser({ role = 'rep', displayName = 'Test Rep' } = {}) {
      const email = createEmail(role);
      await supervisor.request('POST', '/users', { email, displayName, role });
      return createApiClient(stack, email);
    },
    /** Runs `aislemark import KIND PATH ...options` and returns its report. */
    importFile: (kind, path, options = []) =>
      runCommand([
        'import',
        kind,
        path,
        `--organization-id=${organizationId}`,
        ...options,
      ]),
  };
}
