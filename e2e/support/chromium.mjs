import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(delimiter);
  const path = PROGRAM_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  ).find(existsSync);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
};
