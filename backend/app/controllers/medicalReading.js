import { isClinician } from '@kettlebook/domain';
import { requireRecord } from '../errors.js';
import { findAccessLogPage } from '../models/medicalAccessLog.js';
import {
    findMedicalRecordPage,
    findRecordVersions,
    findRecordWeights,
} from '../models/medicalRecords.js';
import { findPhotoJpeg } from '../models/photos.js';
import {
    authorizeMedicalRead,
    requireMedicalRecord,
    serializePhotoUrls,
} from '../services/medicalAccess.js';
import { authorizeMemberAccess } from '../services/permissions.js';

export const listMedicalRecords = async (input, context) => {
    const memberId = await authorizeMedicalRead(input.memberId, context);
    const { items, hasMore } = await findMedicalRecordPage(context.db, {
        memberId,
        page: input.page,
    });
    return { items: items.map(record => serializePhotoUrls(record.id, record)), hasMore };
};

export const listWeights = async (input, context) => {
    const rows = await findRecordWeights(
        context.db,
        await authorizeMedicalRead(input.memberId, context),
    );
    return { items: rows.filter(row => row.weightKg !== null), recordCount: rows.length };
};

const readMedicalRecord = async (id, context) => {
    const record = await requireMedicalRecord(id, context);
    await authorizeMedicalRead(record.memberId, context);
    return record;
};

export const getMedicalRecord = async ({ id }, context) =>
    serializePhotoUrls(id, await readMedicalRecord(id, context));

export const listRecordVersions = async ({ id }, context) => {
    await readMedicalRecord(id, context);
    const versions = await findRecordVersions(context.db, id);
    return { items: versions.map(version => serializePhotoUrls(id, version)) };
};

/** A photo that an edit removed stays readable by clinicians, as part of the earlier version. */
export const getMedicalPhoto = async ({ id, photoId, size }, context) => {
    const { db, caller } = context;
    const record = await readMedicalRecord(id, context);
    const versions = isClinician(caller) ? await findRecordVersions(db, id) : [record];
    requireRecord(
        versions.some(version => version.photoIds.includes(photoId)),
        'Photo',
        photoId,
    );
    return findPhotoJpeg(db, { id: photoId, size });
};

export const listAccessLog = async (input, context) => {
    const memberId = await authorizeMemberAccess(input.memberId, context);
    return findAccessLogPage(context.db, {
        memberId,
        includesReasons: isClinician(context.caller),
        page: input.page,
    });
};
