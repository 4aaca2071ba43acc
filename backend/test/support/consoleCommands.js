import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, mock } from 'node:test';
import sql from 'sql-template-tag';
import { systemClock } from '../../app/clock.js';
import { importMembers } from '../../app/commands/memberImport/importMembers.js';
import { loadSystemContext } from '../../app/context.js';
import { dumpTables } from './databaseDump.js';
import { runEntry } from './entryProcess.js';
import { gym } from './sharedGym.js';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'kettlebook-csv-'));
after(() => rm(temporaryDirectory, { recursive: true }));

export const createFilePath = () => path.join(temporaryDirectory, `${randomUUID()}.csv`);

/** The console reads the system clock, not `gym.clock`. */
export const runConsole = (...args) =>
    runEntry(['console.js', ...args], { environment: { DATABASE_URL: gym.database.url } });

export const expectOutput = async resultPromise => {
    const { exitCode, stdout, stderr } = await resultPromise;
    assert.equal(exitCode, 0, stderr);
    return stdout;
};

export const runImport = async (content, ...options) => {
    const filePath = createFilePath();
    await writeFile(filePath, content);
    return runConsole('import-members', filePath, ...options);
};

const printedLines = [];
for (const method of ['log', 'error']) {
    mock.method(console, method, line => printedLines.push(line));
}

/** Calls the command in this process, which is much faster than runImport. Returns its output. */
export const applyImport = async (content, options) => {
    const filePath = createFilePath();
    await writeFile(filePath, content);
    printedLines.length = 0;
    const context = await loadSystemContext({ db: gym.db, clock: systemClock });
    await importMembers({ args: [filePath], apply: true, ...options }, context);
    return `${printedLines.join('\n')}\n`;
};

export const runExport = async (command, ...options) => {
    const filePath = createFilePath();
    await expectOutput(runConsole(command, filePath, ...options));
    return readFile(filePath, 'utf8');
};

export const expectNoChange = async work => {
    const dump = await dumpTables(gym.db);
    const result = await work();
    assert.deepEqual(await dumpTables(gym.db), dump);
    return result;
};

export const expectImportRefusal = async (content, expectedMessage) => {
    const { exitCode, stderr } = await expectNoChange(() => runImport(content, '--apply'));
    assert.equal(exitCode, 1);
    assert.match(stderr, expectedMessage);
};

export const findMembers = () =>
    gym.db.queryRows(sql`
        SELECT id, name, email, phone, dob, member_no AS "memberNo"
        FROM users LEFT JOIN accounts USING (id) WHERE role = 'member' ORDER BY member_no`);
