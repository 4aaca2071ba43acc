import { apiClient, fetchItems } from './client';

export const fetchCreditBatches = params => fetchItems('/credits', params);

export const fetchLedger = ({ id, page }) =>
    apiClient.get(`/credits/${id}/ledger`, { params: { page } });
