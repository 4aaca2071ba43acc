import { Mutex } from 'async-mutex';

const MAX_REMINDER_COUNT = 20;
// Fixed ids, so that a reminder which an earlier launch scheduled is replaced or withdrawn.
const REMINDER_IDS = Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => `reminder-${index}`);

const updateMutex = new Mutex();

const applyReminders = (pushService, reminders) =>
    Promise.all(
        REMINDER_IDS.map((id, index) =>
            reminders[index]
                ? pushService.show({ ...reminders[index], id })
                : pushService.cancel(id),
        ),
    );

/**
 * Makes `reminders` the only scheduled ones. Calls run in order, so a sync cannot outlast a sign-out.
 * @param {Omit<import('../services/pushService').PushNotification, 'id'>[]} reminders Earliest first.
 */
export const replaceReminders = (pushService, reminders) =>
    updateMutex.runExclusive(() => applyReminders(pushService, reminders));
