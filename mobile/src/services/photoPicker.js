/**
 * @typedef {object} PickedPhoto A JPEG of at most MAX_PHOTO_SIZE_PX, held in memory.
 * @property {string} id
 * @property {string} uri An Image source.
 * @property {unknown} formDataPart What the platform's FormData accepts as a file.
 */

/**
 * @typedef {object} PhotoPickerResult
 * @property {PickedPhoto[]} photos Empty if the user cancelled, or on an error.
 * @property {'permissionDenied' | 'cameraUnavailable' | 'unreadable'} [errorCode]
 */

/**
 * @typedef {object} PhotoPicker
 * @property {(options: {source: 'camera' | 'library', maxCount: number}) => Promise<PhotoPickerResult>} pickPhotos
 * @property {() => Promise<unknown>} openSettings Opens the system's permission settings for the app.
 */
