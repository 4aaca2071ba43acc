import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';

/** @type {import('../fileSaver').FileSaver} */
export const deviceFileSaver = {
    saveFile: async ({ name, mimeType, text }) => {
        const sourcePath = `${Dirs.CacheDir}/${name}`;
        await FileSystem.writeFile(sourcePath, text);
        try {
            const [{ error }] = await saveDocuments({
                sourceUris: [encodeURI(`file://${sourcePath}`)],
                fileName: name,
                mimeType,
                copy: true,
            });
            if (error) {
                throw new Error(`saveDocuments failed for ${name}: ${error}`);
            }
            return true;
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return false;
            }
            throw error;
        } finally {
            // The file can hold medical records.
            await FileSystem.unlink(sourcePath);
        }
    },
};
