import { PHOTO_TIMEOUT_MS, apiClient } from './client';

const readAsDataUri = blob =>
    new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });

export const fetchPhoto = async ({ url, size }) =>
    readAsDataUri(
        await apiClient.get(url, {
            params: { size },
            responseType: 'blob',
            timeout: PHOTO_TIMEOUT_MS,
        }),
    );
