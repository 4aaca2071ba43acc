import sql from 'sql-template-tag';
import { initializeSettings, updateSettings } from '../../app/models/settings.js';
import { connectDatabase } from '../../database/connection.js';
import { migrateDatabase } from '../../database/migrate.js';
import { seedFrontDeskChanges } from './frontDesk.js';
import { seedMedicalRecords } from './medical.js';
import { seedMemberRequests } from './requests.js';
import { seedSchedule } from './schedule.js';
import { createSeeder } from './seeder.js';
import { seedUsers } from './users.js';

/** Fills an empty database with a fictional gym, dated from the clock's current day. */
export const seedDemoGym = async ({ config, clock, logger }) => {
    await migrateDatabase(config.databaseUrl, logger);
    const db = connectDatabase(config.databaseUrl, logger);
    try {
        await initializeSettings(db, { timezone: 'Europe/London', country: 'GB' });
        await updateSettings(db, { name: 'Foundry Street Gym' });

        const seeder = await createSeeder({ db, config, clock });
        const users = await seedUsers(seeder);
        const { fullWindow } = await seedSchedule(seeder, users);
        await seedMedicalRecords(seeder, users);
        await seedFrontDeskChanges(seeder, users);
        await seedMemberRequests(seeder, users, fullWindow);
        await db.execute(
            sql`UPDATE notifications SET is_read = created_at < ${seeder.getDaysAgo(2)}`,
        );
    } finally {
        await db.close();
    }
};
