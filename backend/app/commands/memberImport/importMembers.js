import { runInTransaction } from '../../context.js';
import { lockUsersTable } from '../../models/memberImport.js';
import { lockSchedule } from '../../models/scheduleLocks.js';
import { requireSettings } from '../requireSettings.js';
import { formatCount } from '../terminal.js';
import { parseMemberList } from './parseMemberList.js';
import { planImport } from './plan.js';
import {
    createProgressPrinter,
    printBadRows,
    printFileLayout,
    printRows,
    printSummary,
} from './report.js';
import { savePlan } from './save.js';
import { readTextFile } from './textFile.js';

const rejectBadRows = (memberList, plan) => {
    const badRows = [...memberList.badRows, ...plan.badRows];
    if (badRows.length > 0) {
        printBadRows(badRows);
        throw new Error(`Nothing was saved: ${formatCount(badRows.length, 'row')} to correct.`);
    }
};

const previewImport = async (memberList, context) => {
    const plan = await planImport(memberList.goodRows, context);
    printRows(plan.rows);
    rejectBadRows(memberList, plan);
    printSummary(plan.rows, { isSaved: false });
};

const applyImport = async (memberList, context) => {
    const { rows } = await runInTransaction(context, async transactionContext => {
        await lockSchedule(transactionContext.db, { wholeGym: true });
        await lockUsersTable(transactionContext.db);
        const plan = await planImport(memberList.goodRows, transactionContext);
        rejectBadRows(memberList, plan);
        await savePlan(plan, createProgressPrinter('Wrote'), transactionContext);
        return plan;
    });
    printRows(rows.filter(row => row.notes.length > 0));
    printSummary(rows, { isSaved: true });
};

export const importMembers = async ({ args: [filePath], apply, dateOrder }, context) => {
    const { country, timezone } = requireSettings(context);
    const memberList = parseMemberList(
        await readTextFile(filePath),
        { country, timezone, today: context.today, dateOrder },
        createProgressPrinter('Checked'),
    );
    printFileLayout(memberList);
    await (apply ? applyImport(memberList, context) : previewImport(memberList, context));
};
