// Crashlytics has no version for browsers.
export const reportCrash = (error: unknown): void => console.error(error);

export const startCrashReports = (): void => undefined;
