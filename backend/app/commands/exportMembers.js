import { getMembershipStatus, selectCurrentMembership, summarizeCredits } from '@kettlebook/domain';
import { streamMembers } from '../models/csvExports.js';
import { writeCsvFile } from './csvFile.js';
import { FIELD_LABELS } from './memberImport/headerNames.js';
import { requireSettings } from './requireSettings.js';
import { formatCount, printLine } from './terminal.js';

const COLUMNS = {
    [FIELD_LABELS.name]: member => member.name,
    [FIELD_LABELS.email]: member => member.email,
    [FIELD_LABELS.phone]: member => member.phone,
    [FIELD_LABELS.dob]: member => member.dob,
    [FIELD_LABELS.memberNo]: member => member.memberNo,
    [FIELD_LABELS.planName]: member => member.membership?.planName,
    [FIELD_LABELS.startDate]: member => member.membership?.startDate,
    [FIELD_LABELS.endDate]: member => member.membership?.endDate,
    [FIELD_LABELS.status]: member => member.membershipStatus,
    [FIELD_LABELS.total]: member => member.credits.usableCount,
    [FIELD_LABELS.validUntil]: member => member.credits.nextExpiry,
    Account: member => (member.active ? 'active' : 'deactivated'),
};

async function* summarizeMembers(members, today) {
    for await (const member of members) {
        const membership = selectCurrentMembership(member.memberships, today);
        yield {
            ...member,
            membership,
            membershipStatus: membership && getMembershipStatus(membership, today),
            credits: summarizeCredits(member.batches, today),
        };
    }
}

export const exportMembers = async ({ args: [filePath] }, context) => {
    requireSettings(context);
    const { today } = context;
    const rowCount = await context.db.runTransaction(db =>
        writeCsvFile(filePath, summarizeMembers(streamMembers(db, today), today), COLUMNS),
    );
    printLine(`Wrote ${formatCount(rowCount, 'member')} to ${filePath}.`);
};
