import { fetchItems } from './client';

export const fetchGroupWindows = params => fetchItems('/group-windows', params);
