import { useEffect } from 'react';
import { useServices } from '../services';
import { closeDialog, dismissToast } from '../store/feedbackStore';
import { removeOtherUsersCaches } from '../sync/offlineCache';
import { replaceReminders } from '../sync/reminders';

/** Updates what lives outside the user's query cache whenever the signed-in user changes. */
export const useUserChangeEffects = ({ isRestoring, userId }) => {
    const { crashReporter, pushService } = useServices();

    useEffect(() => {
        if (isRestoring) {
            return;
        }
        closeDialog();
        dismissToast();
        crashReporter.setUserId(userId);
        removeOtherUsersCaches(userId).catch(crashReporter.recordError);
        if (pushService && !userId) {
            replaceReminders(pushService, []).catch(crashReporter.recordError);
        }
    }, [isRestoring, userId, crashReporter, pushService]);
};
