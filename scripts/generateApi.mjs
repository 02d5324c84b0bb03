// Writes server/openapi.json, then the zod schemas and editor types in src/api/generated/.
import { execFileSync } from 'node:child_process';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createClient } from '@hey-api/openapi-ts';
import typescript from 'typescript';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/api/generated';

const openApiJson = execFileSync(
  'poetry',
  ['-P', 'server', 'run', 'aislemark', 'print-openapi'],
  { stdio: ['ignore', 'pipe', 'inherit'] },
);
await writeFile(OPENAPI_PATH, openApiJson);

await createClient({
  input: `./${OPENAPI_PATH}`,
  output: { path: OUTPUT_DIRECTORY, entryFile: false },
  logs: { level: 'silent', file: false },
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
});

const schemasPath = `${OUTPUT_DIRECTORY}/zod.gen.ts`;
const { outputText } = typescript.transpileModule(
  await readFile(schemasPath, 'utf8'),
  { compilerOptions: { module: 'esnext', target: 'esnext' } },
);
await writeFile(`${OUTPUT_DIRECTORY}/schemas.js`, outputText);
await rm(schemasPath);
await rename(
  `${OUTPUT_DIRECTORY}/types.gen.ts`,
  `${OUTPUT_DIRECTORY}/types.d.ts`,
);
