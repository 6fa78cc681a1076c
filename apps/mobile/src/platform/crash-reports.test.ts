const mockExtra = { crashReports: true };
const mockCrashlytics = { getCrashlytics: jest.fn(), recordError: jest.fn() };

jest.mock('expo-constants', () => ({ expoConfig: { extra: mockExtra } }));
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

const telling = () => new TypeError('Ayşe Yılmaz\n    at 0532 111 22 33 gave 004217');
const personal = /Ayşe|0532 111|004217/;

function launch(hasGoogleFiles: boolean) {
  jest.resetModules();
  mockCrashlytics.getCrashlytics.mockReset();
  mockCrashlytics.recordError.mockReset();
  mockExtra.crashReports = hasGoogleFiles;
  return jest.requireActual<typeof import('./crash-reports')>('./crash-reports');
}

test('a report has the kind and the frames of an error, and none of its words', async () => {
  await launch(true).reportCrash(telling());
  const sent = mockCrashlytics.recordError.mock.calls[0][1] as Error;
  expect(sent.stack).toMatch(/^TypeError\n\s+at .*crash-reports\.test/);
  expect(sent.message + sent.stack).not.toMatch(personal);
});

test("an uncaught error reaches Crashlytics' own handler without its words", async () => {
  const reports = launch(true);
  const theirs = jest.fn();
  mockCrashlytics.getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(theirs));
  await reports.startCrashReports();

  ErrorUtils.getGlobalHandler()(telling(), true);
  const [sent, isFatal] = theirs.mock.calls[0] as [Error, boolean];
  expect(isFatal).toBe(true);
  expect(sent.message + sent.stack).not.toMatch(personal);
});

test('without the Google files Firebase is left alone', async () => {
  await launch(false).reportCrash(telling());
  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
});

test.each(['getCrashlytics', 'recordError'] as const)(
  'a failure in %s harms nothing',
  async (step) => {
    const reports = launch(true);
    mockCrashlytics[step].mockImplementation(() => {
      throw new Error('Firebase failed');
    });
    await expect(reports.reportCrash(telling())).resolves.toBeUndefined();
    expect(mockCrashlytics[step]).toHaveBeenCalled();
  },
);
