export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const secondsAfter = (time: Date, seconds: number): Date => new Date(time.getTime() + seconds * 1000);
export const secondsBefore = (time: Date, seconds: number): Date => secondsAfter(time, -seconds);

/** How far ahead the platform's clock may be. Release 0.1.0 stored payments dated later than this. */
export const latestCredible = (now: Date): string => secondsAfter(now, 5 * MINUTE).toISOString();
