import { getLocalUrl, LOOPBACK_HOST } from './ports.mjs';
import { getNodeProgram, runProgram, startService } from './processes.mjs';

const VITE_PROGRAM = getNodeProgram('vite');
const COMMON_ARGS = [
  '--config=dev/preview/vite.config.mjs',
  '--logLevel=error',
];

async function startVite(args, { port, apiUrl, mailUrl, stdio }) {
  const url = getLocalUrl(port);
  const service = await startService(
    VITE_PROGRAM,
    [
      ...args,
      ...COMMON_ARGS,
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--strictPort',
    ],
    {
      environment: { PREVIEW_API_URL: apiUrl, PREVIEW_MAIL_URL: mailUrl },
      readyUrl: url,
      stdio,
    },
  );
  return { ...service, url };
}

/** Serves the preview from source, reloading it on each edit. */
export function startLivePreview(options) {
  return startVite(['dev', '--clearScreen=false'], options);
}

/** `mode` is 'development', which keeps React's warnings, or 'production'. */
export function buildPreview({ outputDirectory, mode }) {
  return runProgram(
    VITE_PROGRAM,
    ['build', ...COMMON_ARGS, `--mode=${mode}`, `--outDir=${outputDirectory}`],
    { NODE_ENV: mode },
  );
}

export function startBuiltPreview({ outputDirectory, ...options }) {
  return startVite(['preview', `--outDir=${outputDirectory}`], options);
}
