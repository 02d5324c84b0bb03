// Writes the Android and iOS release bundles, and their Hermes bytecode, to build/<platform>/.
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

// This command is a compile check: Gradle and Xcode make the bundles that ship.
const EXAMPLE_API_URL = 'https://aislemark.example.com';
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const apiUrl = process.env.AISLEMARK_API_URL || EXAMPLE_API_URL;

function runCommand(command, args) {
  execFileSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, AISLEMARK_API_URL: apiUrl },
  });
}

async function assertNoDevModules(sourceMapPath) {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const devModules = sources
    .map(source => path.relative('.', source))
    .filter(source => source.startsWith(`dev${path.sep}`));
  if (devModules.length > 0) {
    throw new Error(
      `${sourceMapPath} lists modules from dev/: ${devModules.join(', ')}`,
    );
  }
}

async function buildBundle(platform) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the Gradle and Xcode builds: Hermes does its own optimization.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await assertNoDevModules(sourceMapPath);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );

  const { size } = await stat(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(1)} MB, for ${apiUrl}`);
}

try {
  for (const platform of PLATFORMS) {
    await buildBundle(platform);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
