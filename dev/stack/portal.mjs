import { getNodeProgram, runProgram, startService } from './processes.mjs';

const VITE_PROGRAM = getNodeProgram('vite');
const BUILD_ARGS = [
  'build',
  '--config=web/vite.config.mjs',
  '--logLevel=error',
];

/** Writes the portal's release build to `outputDirectory`. */
export function buildPortal(outputDirectory) {
  return runProgram(
    VITE_PROGRAM,
    [...BUILD_ARGS, `--outDir=${outputDirectory}`],
    { NODE_ENV: 'production' },
  );
}

/** Rebuilds the portal into `outputDirectory` on each edit, for the server that answers at `url`. */
export function watchPortal({ outputDirectory, url, stdio }) {
  return startService(
    VITE_PROGRAM,
    [
      ...BUILD_ARGS,
      `--outDir=${outputDirectory}`,
      '--watch',
      '--mode=development',
      '--minify=false',
      '--sourcemap',
    ],
    { environment: { NODE_ENV: 'development' }, readyUrl: url, stdio },
  );
}
