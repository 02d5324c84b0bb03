import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Imports the CSV lines `rows`, header first, through the CLI, and returns its report. */
export async function importRows(organization, kind, rows) {
  const directory = await mkdtemp(join(tmpdir(), 'aislemark-'));
  try {
    const path = join(directory, `${kind}.csv`);
    await writeFile(path, rows.join('\n'));
    return await organization.importFile(kind, path);
  } finally {
    await rm(directory, { recursive: true });
  }
}
