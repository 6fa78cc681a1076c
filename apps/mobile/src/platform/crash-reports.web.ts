/** Crashlytics has no browser version. React has already logged the error to the console. */
export const reportCrash = (): Promise<void> => Promise.resolve();
