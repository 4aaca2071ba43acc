/** Of the records that share an id, keeps the last one, at the index of the first. */
export const deduplicateById = records => [
    ...new Map(records.map(record => [record.id, record])).values(),
];
