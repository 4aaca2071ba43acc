import {
    CLINICAL_ROLES,
    MAX_RECORD_PHOTO_COUNT,
    createMedicalRecordSchema,
    editMedicalRecordSchema,
    idSchema,
    medicalPhotoQuerySchema,
    memberPageSchema,
    memberScopeSchema,
    retractMedicalRecordSchema,
} from '@kettlebook/domain';
import {
    getMedicalPhoto,
    getMedicalRecord,
    listAccessLog,
    listMedicalRecords,
    listRecordVersions,
    listWeights,
} from '../app/controllers/medicalReading.js';
import {
    createMedicalRecord,
    editMedicalRecord,
    retractMedicalRecord,
} from '../app/controllers/medicalWriting.js';

const READER_ROLES = ['member', ...CLINICAL_ROLES];
const PHOTOS_UPLOAD = { field: 'photos', maxCount: MAX_RECORD_PHOTO_COUNT };

export const medicalRoutes = [
    {
        method: 'GET',
        path: '/medical',
        roles: READER_ROLES,
        schema: memberPageSchema,
        controller: listMedicalRecords,
    },
    {
        method: 'GET',
        path: '/medical/weights',
        roles: READER_ROLES,
        schema: memberScopeSchema,
        controller: listWeights,
    },
    {
        method: 'GET',
        path: '/medical/access-log',
        roles: READER_ROLES,
        schema: memberPageSchema,
        controller: listAccessLog,
    },
    {
        method: 'GET',
        path: '/medical/:id',
        roles: READER_ROLES,
        schema: idSchema,
        controller: getMedicalRecord,
    },
    {
        method: 'GET',
        path: '/medical/:id/photos/:photoId',
        roles: READER_ROLES,
        schema: medicalPhotoQuerySchema,
        controller: getMedicalPhoto,
        contentType: 'image/jpeg',
    },
    {
        method: 'GET',
        path: '/medical/:id/versions',
        roles: CLINICAL_ROLES,
        schema: idSchema,
        controller: listRecordVersions,
    },
    {
        method: 'POST',
        path: '/medical',
        roles: CLINICAL_ROLES,
        schema: createMedicalRecordSchema,
        controller: createMedicalRecord,
        readCreated: getMedicalRecord,
        upload: PHOTOS_UPLOAD,
    },
    {
        method: 'POST',
        path: '/medical/:id/versions',
        roles: CLINICAL_ROLES,
        schema: editMedicalRecordSchema,
        controller: editMedicalRecord,
        readCreated: getMedicalRecord,
        upload: PHOTOS_UPLOAD,
    },
    {
        method: 'POST',
        path: '/medical/:id/retract',
        roles: CLINICAL_ROLES,
        schema: retractMedicalRecordSchema,
        controller: retractMedicalRecord,
    },
];
