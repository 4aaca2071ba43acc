import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { throwTimeout } from './fakeBackend';
import { advanceTime } from './inputSteps';

const CACHE_THROTTLE_MS = 2000;

export const flushOfflineCache = () => advanceTime(CACHE_THROTTLE_MS);

const emitAppState = appState =>
    act(async () => {
        for (const [, listener] of AppState.addEventListener.mock.calls) {
            listener(appState);
        }
    });

export const returnToForeground = async () => {
    await emitAppState('background');
    await emitAppState('active');
    await advanceTime(0);
};

export const goOffline = async backend => {
    backend.setResponse('*', throwTimeout);
    await returnToForeground();
    await screen.findAllByText('Offline', { includeHiddenElements: true });
};
