const toSavedPhoto = url => ({ id: url, url });

export const toMedicalFormValues = ({ note, date, weightKg, photoUrls }) => ({
    note,
    date,
    weightKg: String(weightKg ?? ''),
    photos: photoUrls.map(toSavedPhoto),
});

/** Applies another clinician's photo changes, from `record` to `newerRecord`, to this form's photos. */
export const mergePhotos = (photos, record, newerRecord) => [
    ...photos.filter(({ url }) => !url || newerRecord.photoUrls.includes(url)),
    ...newerRecord.photoUrls.filter(url => !record.photoUrls.includes(url)).map(toSavedPhoto),
];
