const { runInNewContext } = require('node:vm');
const { transformSync } = require('@babel/core');
const { inlineBuildSettings } = require('./buildSettings');

function getInlinedSettings(envName, environment) {
  jest.replaceProperty(process, 'env', environment);
  const { code } = transformSync('(__BUILD_SETTINGS__);', {
    envName,
    configFile: false,
    plugins: [inlineBuildSettings],
  });
  return runInNewContext(code);
}

afterEach(() => jest.restoreAllMocks());

test('a release bundle gets the URL without a trailing slash, and not the Maps key', () => {
  const settings = getInlinedSettings('production', {
    AISLEMARK_API_URL: 'https://example.com/aislemark/',
    AISLEMARK_GOOGLE_MAPS_API_KEY: 'key',
  });

  expect(settings).toEqual({
    apiUrl: 'https://example.com/aislemark',
    hasGoogleMapsKey: true,
  });
});

test.each([undefined, '', 'http://example.com', 'https://', 'example.com'])(
  'a release bundle fails with AISLEMARK_API_URL %j',
  apiUrl => {
    expect(() =>
      getInlinedSettings('production', { AISLEMARK_API_URL: apiUrl }),
    ).toThrow('A release bundle needs AISLEMARK_API_URL');
  },
);

test('a debug bundle needs no settings', () => {
  expect(getInlinedSettings('development', {})).toEqual({
    apiUrl: null,
    hasGoogleMapsKey: false,
  });
});

test('a debug bundle fails with a URL that has no scheme', () => {
  expect(() =>
    getInlinedSettings('development', { AISLEMARK_API_URL: 'localhost:8000' }),
  ).toThrow('must be an http:// or https:// URL');
});
