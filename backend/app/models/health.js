import sql from 'sql-template-tag';

export const pingDatabase = db => db.execute(sql`SELECT 1`);
