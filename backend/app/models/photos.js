import sql from 'sql-template-tag';

export const insertPhoto = (db, { fullJpeg, smallJpeg }) =>
    db.queryRow(sql`
        INSERT INTO photos (full_jpeg, small_jpeg) VALUES (${fullJpeg}, ${smallJpeg}) RETURNING id`);

// pg transfers every value as text, and base64 is a third shorter than bytea's hexadecimal.
export const findPhotoJpeg = async (db, { id, size }) => {
    const column = size === 'small' ? sql`small_jpeg` : sql`full_jpeg`;
    const photo = await db.queryRow(
        sql`SELECT encode(${column}, 'base64') AS base64 FROM photos WHERE id = ${id}`,
    );
    return photo && Buffer.from(photo.base64, 'base64');
};

export const findProfilePhotoOwner = (db, photoId) =>
    db.queryRow(sql`SELECT id, role FROM users WHERE photo_id = ${photoId}`);

/** Deletes the previous photo. A null `photoId` leaves the user without one. */
export const replaceProfilePhoto = async (db, userId, photoId) => {
    const previous = await db.queryRow(sql`
        SELECT photo_id AS id FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
    await db.execute(sql`UPDATE users SET photo_id = ${photoId} WHERE id = ${userId}`);
    await db.execute(sql`DELETE FROM photos WHERE id = ${previous.id}`);
};
