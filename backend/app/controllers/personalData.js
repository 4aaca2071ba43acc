import path from 'node:path';
import { findBookings } from '../models/bookings.js';
import { findCreditBatches } from '../models/creditBatches.js';
import { findMemberLedger } from '../models/creditLedger.js';
import { findAccessLog } from '../models/medicalAccessLog.js';
import { findMedicalRecords } from '../models/medicalRecords.js';
import { findMemberships } from '../models/memberships.js';
import { findNotifications } from '../models/notifications.js';
import { findHealthDeclaration } from '../models/personalData.js';
import { findPhotoJpeg } from '../models/photos.js';
import { findUser } from '../models/users.js';
import { findWaitlistEntries } from '../models/waitlist.js';
import { serializeMembership } from '../services/memberships.js';

const readPhotoDataUri = async (id, { db }) =>
    `data:image/jpeg;base64,${(await findPhotoJpeg(db, { id, size: 'full' })).toString('base64')}`;

const listMedicalRecordsWithPhotos = async (memberId, context) => {
    const records = [];
    for (const { photoIds, ...record } of await findMedicalRecords(context.db, memberId)) {
        records.push({
            ...record,
            photos: await Promise.all(photoIds.map(id => readPhotoDataUri(id, context))),
        });
    }
    return records;
};

/** Everything that the member can see of themself, as one document with the photos embedded. */
export const getPersonalData = async (input, context) => {
    const { db, caller, now } = context;
    const memberId = caller.id;
    const { photoUrl, ...profile } = await findUser(db, memberId);
    const memberships = await findMemberships(db, memberId);

    return {
        createdAt: now,
        profile: {
            ...profile,
            photo: photoUrl && (await readPhotoDataUri(path.basename(photoUrl), context)),
        },
        healthDeclaration: await findHealthDeclaration(db, memberId),
        memberships: memberships.map(membership => serializeMembership(membership, context)),
        creditBatches: await findCreditBatches(db, memberId),
        creditLedger: await findMemberLedger(db, memberId),
        bookings: await findBookings(db, { memberId }),
        waitlist: await findWaitlistEntries(db, { memberId, now }),
        notifications: await findNotifications(db, memberId),
        medicalRecords: await listMedicalRecordsWithPhotos(memberId, context),
        medicalAccessLog: await findAccessLog(db, { memberId, includesReasons: false }),
    };
};
