import { apiClient, createRecord, fetchItems } from './client';

export const fetchCreditBatches = params => fetchItems('/credits', params);

export const fetchLedger = ({ id, page }) =>
    apiClient.get(`/credits/${id}/ledger`, { params: { page } });

export const createCreditBatch = (batch, options) => createRecord('/credits', batch, options);

export const adjustCreditBatch = ({ id, ...body }, options) =>
    createRecord(`/credits/${id}/adjustments`, body, options);
