import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from '../../src/services/device/crashlyticsReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: jest.fn(),
    recordError: jest.fn(),
    setUserId: jest.fn(),
}));

const crashlytics = { app: { name: '[DEFAULT]' } };

const getReportedError = () => recordError.mock.lastCall[1];

beforeEach(() => {
    jest.clearAllMocks();
    getApps.mockReturnValue([crashlytics.app]);
    getCrashlytics.mockReturnValue(crashlytics);
    setUserId.mockResolvedValue(null);
});

test("without Firebase's config the SDK is never called", () => {
    getApps.mockReturnValue([]);
    const reporter = createCrashlyticsReporter();

    reporter.setUserId('user-1');
    reporter.recordError(new Error('Render failed'));

    expect(getCrashlytics).not.toHaveBeenCalled();
    expect(setUserId).not.toHaveBeenCalled();
    expect(recordError).not.toHaveBeenCalled();
});

test('the SDK is initialized before the first report, so that it handles uncaught errors', () => {
    createCrashlyticsReporter();

    expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test.each([
    ['user-1', 'user-1'],
    [null, ''],
])('the user id %p is sent as %p', (userId, expected) => {
    createCrashlyticsReporter().setUserId(userId);

    expect(setUserId).toHaveBeenCalledWith(crashlytics, expected);
});

test('a failure to set the user id does not reach the caller', async () => {
    setUserId.mockRejectedValue(new Error('Native module failed'));

    expect(await createCrashlyticsReporter().setUserId('user-1')).toBeUndefined();
});

test('an error keeps its name, message and stack', () => {
    const error = new TypeError('Render failed');

    createCrashlyticsReporter().recordError(error);

    const { name, message, stack } = getReportedError();
    expect([name, message, stack]).toEqual(['TypeError', 'Render failed', error.stack]);
});

test('an error is sent with no other data', () => {
    const error = new Error('Request failed', { cause: new Error('Knee pain') });
    error.config = { headers: { Authorization: 'Bearer token' } };

    createCrashlyticsReporter().recordError(error, { componentStack: 'in MemberScreen' });

    expect(recordError.mock.calls).toEqual([[crashlytics, expect.any(Error)]]);
    expect(Object.getOwnPropertyNames(getReportedError()).sort()).toEqual([
        'message',
        'name',
        'stack',
    ]);
});

test('a thrown non-Error is reported without its content', () => {
    createCrashlyticsReporter().recordError('Knee pain');

    expect(getReportedError().message).toBe('A non-Error value of type string was thrown.');
});
