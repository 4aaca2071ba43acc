import { DAY_MS, addDays, addMilliseconds, toInstant } from '@kettlebook/domain';
import { createContext, loadSystemContext, runInTransaction } from '../../app/context.js';

/** Calls the real controllers as a given user at a given time, so demo data obeys every rule. */
export const createSeeder = async dependencies => {
    const { now, today, settings } = await loadSystemContext(dependencies);

    return {
        db: dependencies.db,
        now,
        getDate: dayOffset => addDays(today, dayOffset),
        getInstant: (dayOffset, time) =>
            toInstant(addDays(today, dayOffset), time, settings.timezone),
        getDaysAgo: dayCount => addMilliseconds(now, -dayCount * DAY_MS),

        /** @returns {(controller: Function, input: object) => Promise<object>} */
        actAs:
            (caller, instant = now) =>
            (controller, input) =>
                runInTransaction(
                    createContext(dependencies, { now: instant, caller, settings }),
                    context => controller(input, context),
                ),
    };
};
