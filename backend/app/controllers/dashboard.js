import { getDateRangeInterval, listWeekDates, toInstant } from '@kettlebook/domain';
import {
    countClientsAndPendingActions,
    countSessionsByDay,
    findSetupProgress,
} from '../models/dashboard.js';
import { getProviderScope } from '../services/permissions.js';

const sumColumn = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

export const getDashboard = async (input, { db, caller, settings: { timezone }, today, now }) => {
    const providerId = getProviderScope(caller);
    const weekDates = listWeekDates(today);

    const dayCounts = await countSessionsByDay(db, {
        providerId,
        interval: getDateRangeInterval(weekDates[0], weekDates.at(-1), timezone),
        dayStarts: weekDates.map(date => toInstant(date, '00:00', timezone)),
    });
    const { clientCount, needsActionCount } = await countClientsAndPendingActions(db, {
        providerId,
        interval: getDateRangeInterval(today, today, timezone),
        now,
    });

    const days = weekDates.map((date, index) => ({
        date,
        sessions: sumColumn(
            dayCounts.filter(row => row.dayIndex === index),
            'sessions',
        ),
    }));
    return {
        date: today,
        sessionCount: days.find(day => day.date === today).sessions,
        clientCount,
        needsActionCount,
        week: {
            sessions: sumColumn(dayCounts, 'sessions'),
            attended: sumColumn(dayCounts, 'attended'),
            noShows: sumColumn(dayCounts, 'noShows'),
        },
        days,
    };
};

export const getSetupProgress = (input, { db }) => findSetupProgress(db);
