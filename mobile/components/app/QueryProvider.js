import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { invalidateEverything } from '../../src/sync/invalidation';
import { createPersistOptions, removeOtherUsersCaches } from '../../src/sync/offlineCache';
import { createQueryClient } from '../../src/sync/queryClient';

const RestoredContent = ({ children }) => (useIsRestoring() ? null : children);

/** One cache per mount. Give it a `key`, so that no data passes from one user or role to the next. */
const QueryProvider = ({ userId, role, children }) => {
    const [queryClient] = useState(createQueryClient);
    const [persistOptions] = useState(() => createPersistOptions({ userId, role }));

    useEffect(() => {
        removeOtherUsersCaches(userId);
    }, [userId]);

    return (
        <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={() => invalidateEverything(queryClient)}>
            <RestoredContent>{children}</RestoredContent>
        </PersistQueryClientProvider>
    );
};

export default QueryProvider;
