import { runInTransaction } from '../../context.js';
import { lockUsersTable } from '../../models/memberImport.js';
import { lockSchedule } from '../../models/scheduleLocks.js';
import { requireSettings } from '../requireSettings.js';
import { formatCount } from '../terminal.js';
import { parseMemberList } from './parseMemberList.js';
import { planImport } from './plan.js';
import { printBadRows, printFileLayout, printRows, printSummary, trackProgress } from './report.js';
import { saveRows } from './save.js';
import { readTextFile } from './textFile.js';

const rejectBadRows = rows => {
    const badRows = rows.filter(row => row.errors);
    if (badRows.length > 0) {
        printBadRows(badRows);
        throw new Error(`Nothing was saved: ${formatCount(badRows.length, 'row')} to correct.`);
    }
};

const previewImport = async (memberList, context) => {
    const rows = [...(await planImport(trackProgress(memberList), context))];
    printRows(rows.filter(row => !row.errors));
    rejectBadRows(rows);
    printSummary(rows, { isSaved: false });
};

const saveMemberList = async (memberList, context) => {
    await lockSchedule(context.db, { wholeGym: true });
    await lockUsersTable(context.db);
    const plannedRows = await planImport(trackProgress(memberList), context);
    const rows = await saveRows(plannedRows, memberList.memberNumbers, context);
    rejectBadRows(rows);
    return rows;
};

const applyImport = async (memberList, context) => {
    const rows = await runInTransaction(context, transactionContext =>
        saveMemberList(memberList, transactionContext),
    );
    printRows(rows.filter(row => row.notes.length > 0));
    printSummary(rows, { isSaved: true });
};

export const importMembers = async ({ args: [filePath], apply, dateOrder }, context) => {
    const { country, timezone } = requireSettings(context);
    const text = await readTextFile(filePath);
    const memberList = parseMemberList(text, {
        country,
        timezone,
        today: context.today,
        dateOrder,
    });
    printFileLayout(memberList);
    await (apply ? applyImport(memberList, context) : previewImport(memberList, context));
};
