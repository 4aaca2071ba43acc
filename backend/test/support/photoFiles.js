import sharp from 'sharp';

export const createImage = (width, height, background = 'teal') =>
    sharp({ create: { width, height, channels: 3, background } });

export const SMALL_JPEG = await createImage(64, 48).jpeg().toBuffer();

/** A photo as a phone held upright saves it: landscape pixels, a rotation tag and a location. */
export const createPhoneJpeg = () =>
    createImage(4032, 3024)
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();

export const readImageMetadata = bytes => sharp(bytes).metadata();

/** A Buffer value is appended as a file named `fileName`, and an array as repeated fields. */
export const createFormData = (fields, fileName = 'photo.jpg') => {
    const formData = new FormData();
    for (const [name, values] of Object.entries(fields)) {
        for (const value of [values].flat()) {
            formData.append(name, Buffer.isBuffer(value) ? new File([value], fileName) : value);
        }
    }
    return formData;
};
