const IGNORED_PATTERNS = [
  // Chromium logs each failed request, also one that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
];

/** Collects the console errors, warnings and uncaught errors that a test has not allowed. */
export function createConsoleGuard() {
  const messages = [];
  const allowedPatterns = [...IGNORED_PATTERNS];

  return {
    watchPage(page) {
      page.on('pageerror', error => messages.push(error.stack ?? `${error}`));
      page.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(message.text());
        }
      });
    },
    allowMessage: pattern => allowedPatterns.push(pattern),
    getUnexpectedMessages: () =>
      messages.filter(
        text => !allowedPatterns.some(pattern => pattern.test(text)),
      ),
  };
}
