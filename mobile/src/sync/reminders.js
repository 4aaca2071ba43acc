import { Mutex } from 'async-mutex';

const MAX_REMINDER_COUNT = 20;
// Fixed ids, so that a reminder which an earlier launch scheduled can be withdrawn.
const REMINDER_IDS = Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => `reminder-${index}`);

const updateMutex = new Mutex();

// Cancels first, because scheduling an id again does not withdraw its delivered notification.
const applyReminders = async (pushService, reminders) => {
    await Promise.all(REMINDER_IDS.map(id => pushService.cancel(id)));
    await Promise.all(
        reminders
            .slice(0, MAX_REMINDER_COUNT)
            .map((reminder, index) => pushService.show({ ...reminder, id: REMINDER_IDS[index] })),
    );
};

/**
 * Makes `reminders` the only scheduled ones. Calls run in order, so a sync cannot outlast a sign-out.
 * @param {Omit<import('../services/pushService').PushNotification, 'id'>[]} reminders Earliest first.
 */
export const replaceReminders = (pushService, reminders) =>
    updateMutex.runExclusive(() => applyReminders(pushService, reminders));
