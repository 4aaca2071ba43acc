import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

const STORAGE_KEY = 'kettlebook.reminderIds';

const updateMutex = new Mutex();

// The ids are stored, because a booking can be cancelled while the app is closed.
const applyReminders = async (pushService, reminders) => {
    const ids = reminders.map(reminder => reminder.id);
    const previousIds = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? [];

    await Promise.all(
        previousIds.filter(id => !ids.includes(id)).map(id => pushService.cancel(id)),
    );
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(ids));
    await Promise.all(reminders.map(reminder => pushService.show(reminder)));
};

/**
 * Makes `reminders` the only scheduled ones. Calls run in order, so a sync cannot outlast a sign-out.
 * @param {import('../services/pushService').PushNotification[]} reminders
 */
export const replaceReminders = (pushService, reminders) =>
    updateMutex.runExclusive(() => applyReminders(pushService, reminders));
