import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { useAuthStore } from '../../src/store/authStore';
import { useConnectionStore } from '../../src/store/connectionStore';
import { installFakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';
import { installFakeWebSocket } from './fakeWebSocket';

/** Mounts the app as a new process would: only the keystore and AsyncStorage carry over. */
export const launchApp = services => {
    for (const store of [useAuthStore, useConnectionStore]) {
        store.setState(store.getInitialState());
    }
    return renderAsync(<App services={services} />);
};

/**
 * @param {?object} user Signed in at launch, or null.
 * @param {object} [responses] Overrides for the fake backend, by route.
 */
export const renderApp = async (user, responses = {}, serviceOverrides = {}) => {
    await AsyncStorage.clear();
    AppState.addEventListener.mockClear();
    const sockets = installFakeWebSocket();
    const backend = installFakeBackend();
    for (const [route, responder] of Object.entries({ 'GET /users/me': user, ...responses })) {
        backend.setResponse(route, responder);
    }
    const services = { ...createFakeServices(user), ...serviceOverrides };
    await launchApp(services);
    return { backend, services, sockets };
};
