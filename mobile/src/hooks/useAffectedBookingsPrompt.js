import { useTranslation } from 'react-i18next';
import { openDialog } from '../store/feedbackStore';
import { RequestError } from '../utils/requestError';

/** Wraps `request`: on AFFECTS_BOOKINGS it lists the bookings, then repeats with the user's decision. */
export const useAffectedBookingsPrompt = request => {
    const { t } = useTranslation();

    const requestDecision = ({ bookings, membersWithoutEmail, canKeep }) => {
        const count = bookings.length;
        const cancelAction = {
            label: t('affected.cancel', { count }),
            value: 'cancel',
            isDestructive: true,
        };
        const keepAction = { label: t('affected.keep', { count }), value: 'keep' };
        return openDialog({
            title: t('affected.title', { count }),
            message: t('affected.message'),
            affected: { bookings, membersWithoutEmail },
            actions: canKeep ? [cancelAction, keepAction] : [cancelAction],
            dismissLabel: t('affected.goBack'),
        });
    };

    return async (variables, options) => {
        try {
            return await request(variables, options);
        } catch (error) {
            if (error.code !== 'AFFECTS_BOOKINGS') {
                throw error;
            }
            const affected = await requestDecision(error.details);
            if (!affected) {
                throw new RequestError('ABORTED');
            }
            return request({ ...variables, affected }, options);
        }
    };
};
