import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { probeServer } from '../api/health';
import { useServices } from '../services';
import { updateCurrentTime } from '../store/clockStore';
import {
    setOffline,
    useConnectionStore,
    useIsInBackground,
    useIsOffline,
} from '../store/connectionStore';
import { getRetryDelayMs } from '../utils/backoff';

const watchNetwork = apiUrl => {
    // The default reachability check contacts Google. probeServer checks our own server instead.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) {
            setOffline(true);
        } else if (useConnectionStore.getState().isOffline) {
            probeServer();
        }
    });
};

const watchAppState = () => {
    const subscription = AppState.addEventListener('change', appState => {
        const isInBackground = appState === 'background';
        useConnectionStore.setState({ isInBackground });
        focusManager.setFocused(!isInBackground);
        updateCurrentTime();
    });
    return () => subscription.remove();
};

const startProbing = () => {
    let timer;
    let isStopped = false;
    const scheduleProbe = failureCount => {
        timer = setTimeout(async () => {
            await probeServer();
            if (!isStopped) {
                scheduleProbe(failureCount + 1);
            }
        }, getRetryDelayMs(failureCount));
    };
    scheduleProbe(0);

    return () => {
        isStopped = true;
        clearTimeout(timer);
    };
};

/** Keeps the offline flag current. Queries pause while it is set and refetch when it clears. */
export const useConnectivity = () => {
    const { apiUrl } = useServices();
    const isOffline = useIsOffline();
    const isInBackground = useIsInBackground();

    useEffect(() => watchNetwork(apiUrl), [apiUrl]);
    useEffect(watchAppState, []);
    useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
    useEffect(
        () => (isOffline && !isInBackground ? startProbing() : undefined),
        [isOffline, isInBackground],
    );
};
