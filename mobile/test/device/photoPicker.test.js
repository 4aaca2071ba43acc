import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Linking, Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { RESULTS, request } from 'react-native-permissions';
import { devicePhotoPicker } from '../../src/services/device/devicePhotoPicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-file-access', () => ({
    Dirs: { CacheDir: '/app/cache' },
    FileSystem: { ls: jest.fn(), readFile: jest.fn(), unlink: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
    launchCamera: jest.fn(),
    launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const RESIZED_PATH = `${Dirs.CacheDir}/resized.jpg`;
const DATA_URI = 'data:image/jpeg;base64,/9j/';

const createResponse = (...paths) => ({ assets: paths.map(path => ({ uri: `file://${path}` })) });
const pickFromLibrary = (maxCount = 5) =>
    devicePhotoPicker.pickPhotos({ source: 'library', maxCount });
const pickFromCamera = () => devicePhotoPicker.pickPhotos({ source: 'camera', maxCount: 1 });
const getDeletedPaths = () => FileSystem.unlink.mock.calls.flat();

beforeEach(() => {
    jest.clearAllMocks();
    request.mockResolvedValue(RESULTS.GRANTED);
    launchCamera.mockResolvedValue(createResponse('/app/tmp/a.jpg'));
    launchImageLibrary.mockResolvedValue(createResponse('/app/tmp/a.jpg'));
    ImageResizer.createResizedImage.mockResolvedValue({ path: RESIZED_PATH });
    FileSystem.ls.mockResolvedValue([]);
    FileSystem.readFile.mockResolvedValue('/9j/');
    FileSystem.unlink.mockResolvedValue();
});

describe.each(['android', 'ios'])('on %s', platform => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', platform);
    });

    test.each(['camera', 'library'])('a photo from the %s is returned in memory', async source => {
        expect(await devicePhotoPicker.pickPhotos({ source, maxCount: 1 })).toEqual({
            photos: [
                {
                    id: expect.any(String),
                    uri: DATA_URI,
                    formDataPart: { uri: DATA_URI, name: 'photo.jpg', type: 'image/jpeg' },
                },
            ],
        });
    });

    test('a photo is scaled down to a 1600 px JPEG without metadata', async () => {
        await pickFromLibrary();

        expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
            'file:///app/tmp/a.jpg',
            1600,
            1600,
            'JPEG',
            85,
            0,
            undefined,
            false,
            { mode: 'contain', onlyScaleDown: true },
        );
    });

    test('photos beyond maxCount are dropped', async () => {
        launchImageLibrary.mockResolvedValue(createResponse('/a.jpg', '/b.jpg', '/c.jpg'));

        expect((await pickFromLibrary(2)).photos).toHaveLength(2);
    });

    test('cancelling is not an error', async () => {
        launchImageLibrary.mockResolvedValue({ didCancel: true });

        expect(await pickFromLibrary()).toEqual({ photos: [] });
    });

    test.each([
        ['permission', 'permissionDenied'],
        ['camera_unavailable', 'cameraUnavailable'],
        ['others', 'unreadable'],
    ])('the picker error %s becomes %s', async (errorCode, expected) => {
        launchCamera.mockResolvedValue({ errorCode });

        expect(await pickFromCamera()).toEqual({ photos: [], errorCode: expected });
    });

    test('an image that cannot be decoded is unreadable', async () => {
        ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

        expect(await pickFromLibrary()).toEqual({ photos: [], errorCode: 'unreadable' });
    });

    test('the resized file is deleted when it cannot be read', async () => {
        FileSystem.readFile.mockRejectedValue(new Error('Failed to read'));

        await pickFromLibrary();

        expect(getDeletedPaths()).toContain(RESIZED_PATH);
    });

    test('a failed deletion does not lose the photo', async () => {
        FileSystem.ls.mockRejectedValue(new Error('Failed to list'));
        FileSystem.unlink.mockRejectedValue(new Error('Failed to unlink'));

        expect((await pickFromLibrary()).photos).toHaveLength(1);
    });
});

describe('only on ios', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'ios');
    });

    test.each([
        [RESULTS.BLOCKED, 'permissionDenied'],
        [RESULTS.DENIED, 'permissionDenied'],
        [RESULTS.UNAVAILABLE, 'cameraUnavailable'],
    ])(
        'the permission status %s gives %s without opening the camera',
        async (status, errorCode) => {
            request.mockResolvedValue(status);

            expect(await pickFromCamera()).toEqual({ photos: [], errorCode });
            expect(launchCamera).not.toHaveBeenCalled();
        },
    );

    test('the library needs no permission', async () => {
        await pickFromLibrary();

        expect(request).not.toHaveBeenCalled();
    });

    test("the resized file and the picker's copy are deleted", async () => {
        launchImageLibrary.mockResolvedValue(createResponse('/my%20app/tmp/a.jpg'));

        await pickFromLibrary();

        expect(getDeletedPaths()).toEqual([RESIZED_PATH, '/my app/tmp/a.jpg']);
    });

    test('every copy is deleted when a resize fails', async () => {
        launchImageLibrary.mockResolvedValue(createResponse('/app/tmp/a.jpg', '/app/tmp/b.jpg'));
        ImageResizer.createResizedImage.mockRejectedValue(new Error('Error decoding image data'));

        await pickFromLibrary();

        expect(getDeletedPaths()).toEqual(['/app/tmp/a.jpg', '/app/tmp/b.jpg']);
    });
});

describe('only on android', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
    });

    test('the camera needs no permission', async () => {
        await pickFromCamera();

        expect(request).not.toHaveBeenCalled();
    });

    test('copies that the picker did not return are deleted too', async () => {
        const fileNames = ['rn_image_picker_lib_temp_1.jpg', 'rn_image_picker_lib_temp_2.jpg'];
        const copyPaths = fileNames.map(fileName => `${Dirs.CacheDir}/${fileName}`);
        launchImageLibrary.mockResolvedValue(createResponse(copyPaths[0]));
        FileSystem.ls.mockResolvedValue([...fileNames, 'http-cache']);

        await pickFromLibrary();

        expect(getDeletedPaths()).toEqual([RESIZED_PATH, ...copyPaths]);
    });

    test('an original that a gallery returns as a file: URI is kept', async () => {
        launchImageLibrary.mockResolvedValue(createResponse('/storage/emulated/0/DCIM/knee.jpg'));

        await pickFromLibrary();

        expect(getDeletedPaths()).toEqual([RESIZED_PATH]);
    });

    test("the picker's HEIC conversion, which deletes its input, is off", async () => {
        await pickFromLibrary();

        expect(launchImageLibrary).toHaveBeenCalledWith(
            expect.objectContaining({ assetRepresentationMode: 'current' }),
        );
    });
});

test("openSettings opens the system's settings for the app", async () => {
    await devicePhotoPicker.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
