import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

export const openSocket = async baseUrl => {
    const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/live`);
    const messages = [];
    socket.on('message', data => messages.push(JSON.parse(data)));
    const closeCodePromise = new Promise(resolve => socket.once('close', resolve));
    await once(socket, 'open');

    const listEvents = type => messages.filter(message => message.type === type);
    return {
        socket,
        messages,
        listEvents,
        sendMessage: message => socket.send(JSON.stringify(message)),
        waitForEvent: type => waitUntil(() => listEvents(type)[0]),
        waitForClose: () => closeCodePromise,
    };
};

/** An authenticated socket. The server closes it when it stops. */
export const subscribeAs = async (user, baseUrl) => {
    const token = await user.getAccessToken();
    const client = await openSocket(baseUrl);
    client.sendMessage({ type: 'auth', token });
    await client.waitForEvent('ready');
    return client;
};

/** Waits for a later broadcast, after which an earlier event that has not arrived was not sent. */
export const flushEvents = async (gym, clients) => {
    await gym.staff.patch('/settings', {});
    await Promise.all(clients.map(client => client.waitForEvent('settings.changed')));
};
