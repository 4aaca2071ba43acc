import { fetchItems } from './client';

export const fetchCreditBatches = params => fetchItems('/credits', params);
