import { DAY_MS } from '@kettlebook/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { flushOfflineCache, goOffline, returnToForeground } from './support/deviceSteps';
import { createApiError, throwTimeout } from './support/fakeBackend';
import { tapButton, tapTab } from './support/inputSteps';
import { openMember } from './support/navigationSteps';
import { MEMBER, TRAINER } from './support/records';
import { launchApp, renderApp } from './support/renderApp';

const restartOffline = async (offlineDurationMs = 0) => {
    const app = await renderApp(MEMBER);
    await screen.findByText('Annual');
    await flushOfflineCache();
    await screen.unmountAsync();

    jest.setSystemTime(Date.now() + offlineDurationMs);
    app.backend.setResponse('*', throwTimeout);
    await launchApp(app.services);
    await screen.findByText('Offline');
    return app;
};

test('the card is readable after a month offline', async () => {
    await restartOffline(30 * DAY_MS);

    expect(await screen.findByText('Annual')).toBeOnTheScreen();
    expect(screen.getByText('Last synced Mon 1 Mar, 08:00')).toBeOnTheScreen();
});

test('the card survives a second offline start', async () => {
    const { services } = await restartOffline();
    await flushOfflineCache();
    await screen.unmountAsync();

    await launchApp(services);

    expect(await screen.findByText('Annual')).toBeOnTheScreen();
});

test('a form cannot be saved offline', async () => {
    await restartOffline();

    await tapTab('Profile');
    await tapButton('Edit details');

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('signing out offline clears the tokens and the cache', async () => {
    const { services } = await restartOffline();

    await tapTab('Profile');
    await tapButton('Sign out');
    await tapButton('Sign out');
    await flushOfflineCache();

    expect(await services.credentialStore.load()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a refused refresh returns to Sign in', async () => {
    await renderApp(MEMBER, { '*': createApiError('UNAUTHENTICATED') });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the card is readable offline after a refetch failed with a 500', async () => {
    const { backend, services } = await renderApp(MEMBER);
    await screen.findByText('Annual');
    backend.setResponse('*', createApiError('INTERNAL'));
    await returnToForeground();
    await flushOfflineCache();
    await screen.unmountAsync();

    backend.setResponse('*', throwTimeout);
    await launchApp(services);

    expect(await screen.findByText('Annual')).toBeOnTheScreen();
});

test('a session cannot be cancelled offline', async () => {
    await restartOffline();

    await tapButton(/Tentative/);

    expect(await screen.findByRole('button', { name: 'Cancel session' })).toBeDisabled();
});

test('a write that is confirmed after the connection dropped is refused with a message', async () => {
    const { backend } = await renderApp(MEMBER);
    await tapButton(/Tentative/);
    await tapButton('Cancel session');
    await goOffline(backend);

    await tapButton('Cancel session');

    expect(await screen.findByText(/couldn’t reach the gym/)).toBeOnTheScreen();
    expect(backend.getRequests('POST /bookings/:id/cancel')).toEqual([]);
});

test('a roster whose refetch failed is readable offline', async () => {
    const { backend } = await renderApp(TRAINER, {
        'GET /group-windows/:id': createApiError('INTERNAL'),
    });
    await tapButton(/Circuits/);
    await screen.findByText('Couldn’t load this');

    await goOffline(backend);

    expect(screen.getByText('1 of 8 places booked')).toBeOnTheScreen();
});

test('a member whom the server refused is not shown offline', async () => {
    const { backend } = await openMember(TRAINER);
    backend.setResponse('GET /clients/:id', createApiError('FORBIDDEN'));
    await returnToForeground();

    await goOffline(backend);

    expect(screen.queryByText('Annual')).toBeNull();
});
