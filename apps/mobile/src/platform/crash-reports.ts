import Constants from 'expo-constants';

type Recorder = (error: Error) => void;

/** A message may quote a name, a phone or a code, so a report holds only the kind and the frames. */
function withoutMessage(error: unknown): Error {
  const name = error instanceof Error ? error.name : 'Error';
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

async function connect(): Promise<Recorder> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // This also installs Crashlytics' handler of uncaught errors, which would send their messages.
  const crashlytics = getCrashlytics();
  const send = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => send(withoutMessage(error), isFatal));
  return (error) => recordError(crashlytics, error);
}

let recorder: Promise<Recorder | null> | undefined;

/** Never rejects. Without the Google files Firebase is not linked, and throws once imported. */
export function startCrashReports(): Promise<Recorder | null> {
  const isLinked = Constants.expoConfig?.extra?.crashReports === true;
  return (recorder ??= isLinked ? connect().catch(() => null) : Promise.resolve(null));
}

/** Never rejects. */
export async function reportCrash(error: unknown): Promise<void> {
  try {
    (await startCrashReports())?.(withoutMessage(error));
  } catch {
    // A report that cannot be sent must not become a second crash.
  }
}
