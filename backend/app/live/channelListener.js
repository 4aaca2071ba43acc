import pg from 'pg';
import { LIVE_CHANNEL } from '../models/liveEvents.js';

const RECONNECT_DELAY_MS = 1000;
const QUERY_TIMEOUT_MS = 10000;
const PING_INTERVAL_MS = 30000;

/**
 * Keeps one connection listening for the envelopes that any process publishes.
 * @param {object} handlers
 * @param {(envelope: import('./events.js').Envelope) => void} handlers.onEnvelope
 * @param {() => void} handlers.onInterrupted Envelopes are lost until `isListening()` is true again.
 */
export const startChannelListener = async ({ onEnvelope, onInterrupted }, { config, logger }) => {
    let client;
    let reconnectTimer;
    let isListening = false;
    let isStopped = false;

    const connect = async () => {
        const newClient = new pg.Client({
            connectionString: config.databaseUrl,
            connectionTimeoutMillis: QUERY_TIMEOUT_MS,
            query_timeout: QUERY_TIMEOUT_MS,
        });
        client = newClient;

        const disconnect = error => {
            logger.warn({ err: error }, 'Live event listener lost its connection');
            newClient.end();
        };
        // An idle connection does not notice that the network has dropped it.
        const pingTimer = setInterval(
            () => newClient.query('SELECT 1').catch(disconnect),
            PING_INTERVAL_MS,
        );

        newClient.on('notification', ({ payload }) => onEnvelope(JSON.parse(payload)));
        newClient.on('error', disconnect);
        newClient.once('end', () => {
            clearInterval(pingTimer);
            isListening = false;
            if (!isStopped) {
                onInterrupted();
                reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
            }
        });

        try {
            await newClient.connect();
            await newClient.query(`LISTEN ${LIVE_CHANNEL}`);
            isListening = true;
        } catch (error) {
            disconnect(error);
        }
    };
    await connect();

    return {
        isListening: () => isListening,
        stop: async () => {
            isStopped = true;
            clearTimeout(reconnectTimer);
            await client.end();
        },
    };
};
