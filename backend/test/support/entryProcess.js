import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createApiClient } from './apiClient.js';

const BACKEND_DIRECTORY = path.join(import.meta.dirname, '../..');
// Only bounds a process that would otherwise outlive its test.
const TIMEOUT_MS = 120000;

const spawnEntry = (args, environment) =>
    spawn(process.execPath, args, {
        cwd: BACKEND_DIRECTORY,
        env: { ...process.env, ...environment },
        timeout: TIMEOUT_MS,
        killSignal: 'SIGKILL',
    });

/** Runs an entry point until it exits. An undefined value in `environment` unsets the variable. */
export const runEntry = async (args, { environment, stdin }) => {
    const child = spawnEntry(args, environment);
    child.stdin.end(stdin);
    const [stdout, stderr, [exitCode]] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'close'),
    ]);
    return { stdout, stderr, exitCode };
};

const readListeningPort = async child => {
    for await (const line of createInterface(child.stdout)) {
        const { port } = JSON.parse(line);
        if (port) {
            return port;
        }
    }
    throw new Error(`server.js exited before listening: ${await text(child.stderr)}`);
};

/**
 * Starts server.js, calls `work` with an anonymous API client, then sends SIGTERM.
 * @returns {Promise<number>} The server's exit code.
 */
export const runWithServer = async (environment, work) => {
    const child = spawnEntry(['server.js'], { ...environment, LOG_LEVEL: 'info' });
    const exitPromise = once(child, 'exit');
    try {
        await work(createApiClient(`http://127.0.0.1:${await readListeningPort(child)}`));
    } finally {
        child.kill('SIGTERM');
        await exitPromise;
    }
    return child.exitCode;
};
