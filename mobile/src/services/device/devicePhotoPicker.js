import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_PHOTO_SIZE_PX } from '@kettlebook/domain';
import { Linking, Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import uuid from 'react-native-uuid';

const JPEG_QUALITY = 85;
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';
const ERROR_CODES = {
    permission: 'permissionDenied',
    camera_unavailable: 'cameraUnavailable',
    others: 'unreadable',
};

const openCamera = async () => {
    // On iOS the picker ignores a denial and shows a black preview. Android needs no permission.
    if (Platform.OS === 'ios') {
        const status = await request(PERMISSIONS.IOS.CAMERA);
        if (status !== RESULTS.GRANTED) {
            return {
                errorCode: status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission',
            };
        }
    }
    return launchCamera({ mediaType: 'photo', saveToPhotos: false });
};

const openLibrary = maxCount =>
    launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        // Android's HEIC conversion deletes its input, which is the original if that is a file: URI.
        assetRepresentationMode: Platform.OS === 'android' ? 'current' : 'auto',
    });

const deleteFiles = paths => Promise.allSettled(paths.map(path => FileSystem.unlink(path)));

const listPickerCopies = async assets => {
    if (Platform.OS === 'ios') {
        // Each asset is a new file in the app's temporary directory.
        return assets.map(asset => decodeURI(asset.uri.replace(/^file:\/\//, '')));
    }
    // On Android asset.uri can be the original, and the picker also makes copies that it never returns.
    const fileNames = await FileSystem.ls(Dirs.CacheDir).catch(() => []);
    return fileNames
        .filter(fileName => fileName.startsWith(ANDROID_COPY_PREFIX))
        .map(fileName => `${Dirs.CacheDir}/${fileName}`);
};

const resizeIntoMemory = async asset => {
    const { path } = await ImageResizer.createResizedImage(
        asset.uri,
        MAX_PHOTO_SIZE_PX,
        MAX_PHOTO_SIZE_PX,
        'JPEG',
        JPEG_QUALITY,
        0, // rotation
        undefined, // outputPath: a new file in the cache directory
        false, // keepMeta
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
            source === 'camera' ? await openCamera() : await openLibrary(maxCount);
        try {
            const photos = [];
            // Android before 13 can ignore selectionLimit. Sequential, to limit peak memory.
            for (const asset of assets.slice(0, maxCount)) {
                photos.push(await resizeIntoMemory(asset));
            }
            return { photos, errorCode: ERROR_CODES[errorCode] };
        } catch {
            return { photos: [], errorCode: 'unreadable' };
        } finally {
            // A photo can be medical, so no copy stays on disk.
            await deleteFiles(await listPickerCopies(assets));
        }
    },
    openSettings: () => Linking.openSettings(),
};
