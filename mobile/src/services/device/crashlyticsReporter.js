import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

const disabledReporter = { setUserId: () => {}, recordError: () => {} };

// An error's other properties can hold a request's tokens and body, and a non-Error can be anything.
const toReportableError = error =>
    error instanceof Error
        ? Object.assign(new Error(error.message), { name: error.name, stack: error.stack })
        : new Error(`A non-Error value of type ${typeof error} was thrown.`);

/**
 * Also installs the SDK's handler for uncaught JavaScript errors, so call it at startup.
 * @returns {import('../crashReporter').CrashReporter}
 */
export const createCrashlyticsReporter = () => {
    // A build without Firebase's config file has no default app, and getCrashlytics would throw.
    if (getApps().length === 0) {
        return disabledReporter;
    }
    const crashlytics = getCrashlytics();

    return {
        setUserId: userId => {
            // The SDK accepts only strings, and '' clears the id. A failure has nowhere to be reported.
            setUserId(crashlytics, userId ?? '').catch(() => {});
        },
        recordError: error => recordError(crashlytics, toReportableError(error)),
    };
};
