import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { useAuthStore } from '../../src/store/authStore';
import { useConnectionStore } from '../../src/store/connectionStore';
import { installFakeBackend, throwTimeout } from './fakeBackend';
import { FakeDateTimePicker, createFakeServices } from './fakeServices';
import { installFakeWebSocket } from './fakeWebSocket';
import { STAFF } from './records';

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

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const tap = async (role, name) => {
    const element = await screen.findByRole(role, { name });
    // The handler's promise is not awaited, because it can be waiting for a dialog.
    await act(async () => {
        fireEvent.press(element);
    });
    await advanceTime(0);
};

export const tapButton = name => tap('button', name);

export const tapTab = name => tap(/^(tab|button)$/, new RegExp(`^${name}($|, tab)`));

export const fillField = async (label, text) =>
    fireEventAsync.changeText(await screen.findByLabelText(label), text);

const emitAppState = appState =>
    act(async () => {
        for (const [, listener] of AppState.addEventListener.mock.calls) {
            listener(appState);
        }
    });

/** Confirms a `YYYY-MM-DD` or `HH:mm` value in the picker that the button opens. */
export const pickValue = async (buttonLabel, value) => {
    await tapButton(new RegExp(`^${buttonLabel}($|: )`));
    const picker = screen
        .UNSAFE_getAllByType(FakeDateTimePicker)
        .find(({ props }) => props.isVisible);
    await act(async () => picker.props.onConfirm(value));
    await advanceTime(0);
};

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

export const openMember = async (user, responses) => {
    const app = await renderApp(user, responses);
    await tapTab('Clients');
    await tapButton(/4 credits/);
    await screen.findByText('Annual');
    return app;
};

export const openAdminScreen = async (name, responses) => {
    const app = await renderApp(STAFF, responses);
    await tapTab('Profile');
    await tapButton('Admin');
    await tapButton(name);
    return app;
};
