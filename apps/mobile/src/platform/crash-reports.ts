import Constants from 'expo-constants';

/** A message may quote a name, a phone or a code, so a report holds only the kind and the frames. */
function withoutMessage(error: unknown): Error {
  const name = error instanceof Error ? error.name : 'Error';
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

// Firebase is not linked without the Google files, and then throws as soon as it is imported.
const isLinked = (): boolean => Constants.expoConfig?.extra?.crashReports === true;

/** Never rejects. */
export async function reportCrash(error: unknown): Promise<void> {
  if (!isLinked()) return;
  try {
    const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
    recordError(getCrashlytics(), withoutMessage(error));
  } catch {
    // A report that cannot be sent must not become a second crash.
  }
}
