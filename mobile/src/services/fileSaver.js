/**
 * @typedef {object} FileSaver
 * @property {(file: {name: string, mimeType: string, text: string}) => Promise<boolean>} saveFile
 *   Saves the file where the user chooses. Resolves to false if they cancel.
 */
