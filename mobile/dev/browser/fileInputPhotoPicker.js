import { MAX_PHOTO_SIZE_PX } from '@kettlebook/domain';

const selectFiles = maxCount =>
    new Promise(resolve => {
        const input = document.createElement('input');
        Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
        input.addEventListener('change', () => resolve([...input.files].slice(0, maxCount)));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });

const resizeFile = async file => {
    const bitmap = await window.createImageBitmap(file);
    const scale = Math.min(1, MAX_PHOTO_SIZE_PX / Math.max(bitmap.width, bitmap.height));
    const canvas = new window.OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    const uri = URL.createObjectURL(blob);
    return { id: uri, uri, formDataPart: blob };
};

/**
 * Opens the file chooser for either source.
 * @type {import('../../src/services/photoPicker').PhotoPicker}
 */
export const fileInputPhotoPicker = {
    pickPhotos: async ({ maxCount }) => {
        const files = await selectFiles(maxCount);
        try {
            return { photos: await Promise.all(files.map(resizeFile)) };
        } catch {
            return { photos: [], errorCode: 'unreadable' };
        }
    },
    // A file chooser needs no permission, so the app never calls this.
    openSettings: async () => {},
};
