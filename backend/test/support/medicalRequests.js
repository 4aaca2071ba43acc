import { createFormData } from './photoFiles.js';

export const postRecord = (clinician, member, fields, headers) =>
    clinician.post(
        '/medical',
        createFormData({ memberId: member.id, note: 'Knee pain', ...fields }),
        headers,
    );

export const postRecordVersion = (clinician, { id, version }, fields) =>
    clinician.post(`/medical/${id}/versions`, createFormData({ version, ...fields }));
