/** The default CrashReporter. The app has no crash vendor, so it sends nothing. */
export const createCrashReporter = () => ({report: _error => {}});
