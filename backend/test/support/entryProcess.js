import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createApiClient } from './apiClient.js';
import { waitUntil } from './waitUntil.js';

const BACKEND_DIRECTORY = path.join(import.meta.dirname, '../..');
// Only bounds a process that would otherwise outlive its test.
const TIMEOUT_MS = 120000;

const spawnCommand = ([executable, ...args], environment) =>
    spawn(executable, args, {
        cwd: BACKEND_DIRECTORY,
        env: { ...process.env, ...environment },
        timeout: TIMEOUT_MS,
        killSignal: 'SIGKILL',
    });

/** Runs an entry point until it exits. An undefined value in `environment` unsets the variable. */
export const runEntry = async (args, { environment, stdin }) => {
    const child = spawnCommand([process.execPath, ...args], environment);
    child.stdin.end(stdin);
    const [stdout, stderr, [exitCode]] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'close'),
    ]);
    return { stdout, stderr, exitCode };
};

/** Starts server.js and waits until it listens. `stop(signal)` resolves to the exit code. */
export const startServerProcess = async (
    environment,
    command = [process.execPath, 'server.js'],
) => {
    const child = spawnCommand(command, { LOG_LEVEL: 'info', ...environment });
    const exitPromise = once(child, 'exit');
    const stderrPromise = text(child.stderr);
    const logLines = [];
    createInterface(child.stdout).on('line', line => logLines.push(line));

    const port = await waitUntil(async () => {
        if (child.exitCode !== null) {
            throw new Error(`server.js exited before listening: ${await stderrPromise}`);
        }
        return logLines.map(line => JSON.parse(line).port).find(Boolean);
    });
    return {
        url: `http://127.0.0.1:${port}`,
        stop: async (signal = 'SIGTERM') => {
            child.kill(signal);
            const [exitCode] = await exitPromise;
            return exitCode;
        },
    };
};

/**
 * Starts server.js, calls `work` with an anonymous API client, then sends SIGTERM.
 * @returns {Promise<number>} The server's exit code.
 */
export const runWithServer = async (environment, work) => {
    const server = await startServerProcess(environment);
    let exitCode;
    try {
        await work(createApiClient(server.url));
    } finally {
        exitCode = await server.stop();
    }
    return exitCode;
};
