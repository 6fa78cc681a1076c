// Crashlytics has no browser version. React logs a screen's error to the console.
export const startCrashReports = (): Promise<null> => Promise.resolve(null);
export const reportCrash = (): Promise<void> => Promise.resolve();
