import { useState } from 'react';

/**
 * The version to send with an edit of `record`. After STALE_EDIT it is that of `newerRecord`, which
 * the screen shows, so that saving again is an informed overwrite.
 */
export const useEditVersion = (record, mutation) => {
    const [newerRecord, setNewerRecord] = useState(null);
    const reportedRecord = mutation.error?.details?.current;
    if (reportedRecord && reportedRecord !== newerRecord) {
        setNewerRecord(reportedRecord);
    }
    return { newerRecord, version: (newerRecord ?? record).version };
};
