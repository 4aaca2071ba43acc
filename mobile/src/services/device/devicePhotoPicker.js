import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_PHOTO_SIZE_PX } from '@kettlebook/domain';
import { Linking } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import uuid from 'react-native-uuid';

const JPEG_QUALITY = 85;
const ERROR_CODES = {
    permission: 'permissionDenied',
    camera_unavailable: 'cameraUnavailable',
    others: 'unreadable',
};

const toFilePath = uri => decodeURI(uri.replace(/^file:\/\//, ''));

// Both libraries write to the app's cache directory. A photo can be medical, so no file is left there.
const deleteFiles = paths => Promise.allSettled(paths.map(path => FileSystem.unlink(path)));

const resizeIntoMemory = async asset => {
    const { path } = await ImageResizer.createResizedImage(
        asset.uri,
        MAX_PHOTO_SIZE_PX,
        MAX_PHOTO_SIZE_PX,
        'JPEG',
        JPEG_QUALITY,
        0,
        null,
        false,
        { mode: 'contain', onlyScaleDown: true },
    );
    try {
        const uri = `data:image/jpeg;base64,${await FileSystem.readFile(path, 'base64')}`;
        return { id: uuid.v4(), uri, formDataPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
    } finally {
        await deleteFiles([path]);
    }
};

/** @type {import('../photoPicker').PhotoPicker} */
export const devicePhotoPicker = {
    pickPhotos: async ({ source, maxCount }) => {
        const { assets = [], errorCode } =
            source === 'camera'
                ? await launchCamera({ mediaType: 'photo', saveToPhotos: false })
                : await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
        if (errorCode) {
            return { photos: [], errorCode: ERROR_CODES[errorCode] };
        }
        try {
            const photos = [];
            // Android before 13 ignores selectionLimit. Sequential, because each decode takes much memory.
            for (const asset of assets.slice(0, maxCount)) {
                photos.push(await resizeIntoMemory(asset));
            }
            return { photos };
        } catch {
            return { photos: [], errorCode: 'unreadable' };
        } finally {
            await deleteFiles(assets.map(asset => toFilePath(asset.uri)));
        }
    },
    openSettings: () => Linking.openSettings(),
};
