/** @type {import('../../src/services/fileSaver').FileSaver} */
export const downloadFileSaver = {
    saveFile: async ({ name, mimeType, text }) => {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        link.download = name;
        link.click();
        return true;
    },
};
