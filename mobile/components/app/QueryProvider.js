import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useServices } from '../../src/services';
import { invalidateEverything } from '../../src/sync/invalidation';
import { createPersistOptions } from '../../src/sync/offlineCache';
import { createQueryClient } from '../../src/sync/queryClient';

const RestoredContent = ({ children }) => (useIsRestoring() ? null : children);

/** One cache per mount. Give it a `key`, so that no data passes from one user or role to the next. */
const QueryProvider = ({ userId, role, children }) => {
    const { crashReporter } = useServices();
    const [queryClient] = useState(() => createQueryClient(crashReporter));
    const [persistOptions] = useState(() => createPersistOptions({ userId, role }));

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
