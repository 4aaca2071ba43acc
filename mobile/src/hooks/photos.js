import { MINUTE_MS } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPhoto } from '../api/photos';
import { useServices } from '../services';
import { displayToast, openDialog, requestConfirmation } from '../store/feedbackStore';
import { useApiQuery } from './useApiQuery';

const UNUSED_PHOTO_RETENTION_MS = 5 * MINUTE_MS;

/** `data` is a data URI. An Image with headers would skip the token refresh and cache to disk. */
export const usePhoto = (url, size) =>
    useApiQuery({
        resource: 'photo',
        request: fetchPhoto,
        params: { url, size },
        staleTime: Infinity,
        gcTime: UNUSED_PHOTO_RETENTION_MS,
        refetchOnReconnect: true,
        refetchOnWindowFocus: true,
    });

/** `pickPhotos(maxCount)` resolves to PickedPhoto[]. `isPicking` lasts until they are resized. */
export const usePhotoPicker = () => {
    const { t } = useTranslation();
    const { photoPicker } = useServices();
    const [isPicking, setIsPicking] = useState(false);

    const explainPermission = async () => {
        const shouldOpenSettings = await requestConfirmation({
            title: t('photos.permissionTitle'),
            message: t('photos.permissionMessage'),
            confirmLabel: t('photos.openSettings'),
            isDestructive: false,
        });
        if (shouldOpenSettings) {
            await photoPicker.openSettings();
        }
    };

    const pickPhotos = async maxCount => {
        const source = await openDialog({
            title: t('photos.add'),
            actions: [
                { label: t('photos.useCamera'), value: 'camera' },
                { label: t('photos.useLibrary'), value: 'library' },
            ],
        });
        if (!source) {
            return [];
        }
        setIsPicking(true);
        const { photos, errorCode } = await photoPicker
            .pickPhotos({ source, maxCount })
            .finally(() => setIsPicking(false));
        if (errorCode === 'permissionDenied') {
            await explainPermission();
        } else if (errorCode) {
            displayToast(t(`photos.error.${errorCode}`));
        }
        return photos;
    };

    return { pickPhotos, isPicking };
};
