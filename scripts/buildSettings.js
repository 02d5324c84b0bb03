// The phone app's build settings: read from the environment and inlined into the bundle by Babel.

const GLOBAL_NAME = '__BUILD_SETTINGS__';
const API_URL_PATTERN = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

function readBuildSettings() {
  const { AISLEMARK_API_URL, AISLEMARK_GOOGLE_MAPS_API_KEY } = process.env;
  return {
    apiUrl: AISLEMARK_API_URL?.replace(/\/+$/, '') || null,
    hasGoogleMapsKey: Boolean(AISLEMARK_GOOGLE_MAPS_API_KEY),
  };
}

function validateApiUrl(apiUrl, isRelease) {
  const isValid = API_URL_PATTERN.test(apiUrl) && URL.canParse(apiUrl);
  if (isRelease && !(isValid && apiUrl.startsWith('https://'))) {
    throw new Error(
      `A release bundle needs AISLEMARK_API_URL set to the server's https:// URL; it is ${apiUrl ?? 'unset'}.`,
    );
  }
  if (apiUrl !== null && !isValid) {
    throw new Error(
      `AISLEMARK_API_URL must be an http:// or https:// URL; it is ${apiUrl}.`,
    );
  }
}

/** A Babel plugin that replaces GLOBAL_NAME with the validated settings. */
function inlineBuildSettings(babel) {
  const isRelease = !babel.env(['development', 'test']);
  return {
    name: 'inline-build-settings',
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === GLOBAL_NAME) {
          const settings = readBuildSettings();
          validateApiUrl(settings.apiUrl, isRelease);
          path.replaceWith(babel.types.valueToNode(settings));
        }
      },
    },
  };
}

module.exports = { inlineBuildSettings, readBuildSettings };
