import { saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { deviceFileSaver } from '../../src/services/device/deviceFileSaver';

jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
    Dirs: { CacheDir: '/app/cache' },
    FileSystem: { writeFile: jest.fn(), unlink: jest.fn() },
}));

const saveFile = () =>
    deviceFileSaver.saveFile({ name: 'data.json', mimeType: 'application/json', text: '{}' });

beforeEach(() => jest.clearAllMocks());

test('a saved file resolves to true and leaves no copy in the cache', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: null }]);

    expect(await saveFile()).toBe(true);
    expect(FileSystem.unlink).toHaveBeenCalledWith('/app/cache/data.json');
});

test('a cancelled dialog resolves to false and leaves no copy in the cache', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await saveFile()).toBe(false);
    expect(FileSystem.unlink).toHaveBeenCalledWith('/app/cache/data.json');
});

test('a file that could not be written rejects', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: 'No space left' }]);

    await expect(saveFile()).rejects.toThrow('No space left');
});
