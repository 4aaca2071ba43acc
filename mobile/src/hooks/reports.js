import { fetchExpiringReport, fetchProviderReport } from '../api/reports';
import { useApiQuery, usePagedQuery } from './useApiQuery';

export const useProviderReport = range =>
    useApiQuery({ resource: 'report', request: fetchProviderReport, params: range, gcTime: 0 });

/** @param {'memberships' | 'credits'} subject */
export const useExpiringReport = (subject, range) =>
    usePagedQuery({
        resource: 'report',
        request: fetchExpiringReport,
        params: { subject, ...range },
        gcTime: 0,
    });
