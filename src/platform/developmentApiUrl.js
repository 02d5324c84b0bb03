import { NativeModules } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 8000;

/** Returns the development server's URL on the host that Metro served this bundle from. */
export function getDevelopmentApiUrl() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  // A debug build that runs without Metro has a file: URL.
  const host = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_SERVER_PORT}`;
}
