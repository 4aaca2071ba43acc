import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createQueryClient } from '../../src/sync/queryClient';

/** One cache per mount. Give it a `key`, so that no data passes from one user to the next. */
const QueryProvider = ({ children }) => {
    const [queryClient] = useState(createQueryClient);
    useEffect(() => () => queryClient.clear(), [queryClient]);

    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
};

export default QueryProvider;
