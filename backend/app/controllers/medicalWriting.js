import { photoListSchema } from '@kettlebook/domain';
import { ApiError, createFieldError, validateInput } from '../errors.js';
import { publishMedicalChange } from '../live/events.js';
import {
    insertCurrentVersion,
    insertMedicalRecord,
    lockMedicalRecord,
    markRecordRetracted,
} from '../models/medicalRecords.js';
import { insertPhoto } from '../models/photos.js';
import {
    logMedicalAccess,
    requireMedicalRecord,
    serializePhotoUrls,
} from '../services/medicalAccess.js';
import { authorizeMemberAccess } from '../services/permissions.js';

const recordChange = async (record, action, context) => {
    await logMedicalAccess({ memberId: record.memberId, recordId: record.id, action }, context);
    publishMedicalChange(record.memberId, context);
};

const saveVersion = async ({ keptPhotoIds = [], photos, ...fields }, context) => {
    const { db, caller, now } = context;
    const photoIds = [...keptPhotoIds];
    for (const photo of photos) {
        photoIds.push((await insertPhoto(db, photo)).id);
    }
    await insertCurrentVersion(db, { ...fields, photoIds, editorId: caller.id, now });
    return serializePhotoUrls(fields.id, await requireMedicalRecord(fields.id, context));
};

export const createMedicalRecord = async (input, context) => {
    const { db, caller, now, today } = context;
    const memberId = await authorizeMemberAccess(input.memberId, context);
    const { id } = await insertMedicalRecord(db, { memberId, authorId: caller.id, now });
    const record = await saveVersion(
        { ...input, id, version: 1, date: input.date ?? today },
        context,
    );
    await recordChange(record, 'create', context);
    return record;
};

const selectKeptPhotoIds = (record, keptPhotoUrls) => {
    const { photoUrls } = serializePhotoUrls(record.id, record);
    if (keptPhotoUrls.some(url => url !== '' && !photoUrls.includes(url))) {
        throw createFieldError({
            field: 'keptPhotoUrls',
            type: 'photo.stale',
            message: `must contain only "photoUrls" of medical record ${record.id}`,
        });
    }
    return record.photoIds.filter((photoId, index) => keptPhotoUrls.includes(photoUrls[index]));
};

const lockRecordForChange = async (id, context) => {
    await lockMedicalRecord(context.db, id);
    const record = await requireMedicalRecord(id, context);
    await authorizeMemberAccess(record.memberId, context);
    return record;
};

/** A field that is left out keeps its value, and so do the photos without `keptPhotoUrls`. */
export const editMedicalRecord = async ({ id, version, keptPhotoUrls, ...changes }, context) => {
    const record = await lockRecordForChange(id, context);
    if (record.version !== version) {
        throw new ApiError(
            'STALE_EDIT',
            `Medical record ${id} is at version ${record.version}, not ${version}`,
        );
    }

    const keptPhotoIds = keptPhotoUrls
        ? selectKeptPhotoIds(record, keptPhotoUrls)
        : record.photoIds;
    validateInput(photoListSchema, { photos: [...keptPhotoIds, ...changes.photos] });

    await recordChange(record, 'edit', context);
    return saveVersion({ ...record, ...changes, version: version + 1, keptPhotoIds }, context);
};

export const retractMedicalRecord = async ({ id, reason }, context) => {
    const { db, caller, now } = context;
    const record = await lockRecordForChange(id, context);
    await markRecordRetracted(db, { id, reason, actorId: caller.id, now });
    await recordChange(record, 'retract', context);
};
