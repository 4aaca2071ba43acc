import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

const getSocketAddress = databaseUrl => {
    const { host, port } = new pg.Client(databaseUrl);
    return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
};

/** A TCP proxy on loopback. From `startOutage` to `endOutage` it drops every connection. */
export const startDatabaseProxy = async databaseUrl => {
    const databaseAddress = getSocketAddress(databaseUrl);
    const sockets = new Set();
    let isAvailable = true;

    const proxyServer = createServer({ noDelay: true }, socket => {
        if (isAvailable) {
            sockets.add(socket);
            pipeline(socket, connect(databaseAddress), socket, () => sockets.delete(socket));
        } else {
            socket.destroy();
        }
    });
    await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

    const url = new URL(databaseUrl);
    url.host = `127.0.0.1:${proxyServer.address().port}`;
    url.searchParams.delete('host');
    url.searchParams.delete('port');

    const startOutage = () => {
        isAvailable = false;
        sockets.forEach(socket => socket.destroy());
    };
    return {
        url: url.href,
        startOutage,
        endOutage: () => {
            isAvailable = true;
        },
        stop: async () => {
            startOutage();
            await once(proxyServer.close(), 'close');
        },
    };
};
