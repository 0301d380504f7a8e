import Constants from 'expo-constants';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** Undefined in a build without Firebase's service files, where loading it would throw. */
const loadCrashlytics = (): Crashlytics | undefined =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would always load it.
  Constants.expoConfig?.extra?.hasFirebase ? require('@react-native-firebase/crashlytics') : undefined;

/** An error's message can quote a name, an amount or typed text, so only its type and stack frames are kept. */
function withoutMessage(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

export function reportCrash(error: unknown): void {
  const crashlytics = loadCrashlytics();
  crashlytics?.recordError(crashlytics.getCrashlytics(), withoutMessage(error));
}

/** Has Crashlytics report uncaught errors too. */
export function startCrashReports(): void {
  if (!loadCrashlytics()?.getCrashlytics()) return;
  // That call installed Crashlytics' own handler, which would send the message.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(__DEV__ ? error : withoutMessage(error), isFatal));
}
