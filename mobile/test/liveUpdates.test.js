import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { returnToForeground } from './support/deviceSteps';
import { advanceTime, tapButton, tapTab } from './support/inputSteps';
import { BATCH, MEMBER, TRAINER } from './support/records';
import { renderApp } from './support/renderApp';

const MAX_FIRST_RETRY_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 20000;

const renderConnectedHome = async () => {
    const app = await renderApp(MEMBER);
    await screen.findByText('4 credits');
    app.sockets[0].emitMessage({ type: 'ready' });
    await advanceTime(0);
    app.backend.setResponse('GET /credits', toList({ ...BATCH, remaining: 5 }));
    return app;
};

test('a burst of events causes one refetch', async () => {
    const { backend, sockets } = await renderConnectedHome();
    const requestCountBefore = backend.getRequests('GET /credits').length;

    for (let index = 0; index < 10; index += 1) {
        sockets[0].emitMessage({ type: 'credits.changed' });
    }

    await screen.findByText('5 credits');
    expect(backend.getRequests('GET /credits')).toHaveLength(requestCountBefore + 1);
});

test('a reconnection refetches what was missed', async () => {
    const { sockets } = await renderConnectedHome();

    sockets[0].onclose({ code: 1006 });
    await advanceTime(MAX_FIRST_RETRY_DELAY_MS);
    sockets[1].emitMessage({ type: 'ready' });

    expect(await screen.findByText('5 credits')).toBeOnTheScreen();
});

test('an unanswered heartbeat replaces the socket', async () => {
    const { sockets } = await renderConnectedHome();

    await advanceTime(2 * HEARTBEAT_INTERVAL_MS + MAX_FIRST_RETRY_DELAY_MS);

    expect(sockets[0].sentMessages).toEqual([{ type: 'ping' }]);
    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('a return to the foreground refetches', async () => {
    await renderConnectedHome();

    await returnToForeground();

    expect(await screen.findByText('5 credits')).toBeOnTheScreen();
});

test('slots.changed causes no request while the slots are out of view', async () => {
    const { backend, sockets } = await renderConnectedHome();
    await tapTab('Book');
    await tapButton(/Trainer · Strength/);
    await screen.findByText('15:00');
    await tapTab('Home');

    sockets[0].emitMessage({ type: 'slots.changed', providerId: TRAINER.id, date: '2027-03-01' });
    await advanceTime(1000);

    expect(backend.getRequests('GET /slots')).toHaveLength(1);
});
