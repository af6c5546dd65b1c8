/** @type {import('../src/services/crashReporter').CrashReporter} */
export const consoleCrashReporter = {
  reportError: (error) => console.info('Crash report:', error),
  reportFailedRequest: (request) => console.info('Failed request:', request),
};
