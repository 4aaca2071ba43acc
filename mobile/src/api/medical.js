import { MULTIPART_OPTIONS, apiClient, createRecord, fetchItems } from './client';

export const fetchMedicalRecords = params => apiClient.get('/medical', { params });

export const fetchWeights = params => apiClient.get('/medical/weights', { params });

export const fetchAccessLog = params => apiClient.get('/medical/access-log', { params });

export const fetchMedicalRecord = ({ id }) => apiClient.get(`/medical/${id}`);

export const fetchRecordVersions = ({ id }) => fetchItems(`/medical/${id}/versions`);

/** With `id`, saves a new version. Each of `photos` is a PickedPhoto, or has the `url` of a kept one. */
export const saveMedicalRecord = ({ id, photos, ...fields }, options) => {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) {
        formData.append(name, String(value ?? ''));
    }
    if (id && photos) {
        // Marks the list as present even if no photo is kept.
        formData.append('keptPhotoUrls', '');
    }
    for (const photo of photos ?? []) {
        formData.append(photo.url ? 'keptPhotoUrls' : 'photos', photo.url ?? photo.formDataPart);
    }
    return createRecord(id ? `/medical/${id}/versions` : '/medical', formData, {
        ...options,
        ...MULTIPART_OPTIONS,
    });
};

export const retractMedicalRecord = ({ id, reason }) =>
    apiClient.post(`/medical/${id}/retract`, { reason });
