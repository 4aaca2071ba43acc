import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { displayToast, requestConfirmation } from '../store/feedbackStore';

/** Asks before the screen closes with unsaved changes in `form`, a result of useApiForm. */
export const useDiscardPrompt = form => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    usePreventRemove(form.formState.isDirty, async ({ data }) => {
        // A request in flight cannot be discarded.
        if (form.mutation.isPending && !form.isSavedRef.current) {
            displayToast(t('common.stillSaving'));
            return;
        }
        const canLeave =
            form.isSavedRef.current ||
            (await requestConfirmation({
                title: t('common.discardTitle'),
                message: t('common.discardMessage'),
                confirmLabel: t('common.discard'),
                dismissLabel: t('common.keepEditing'),
            }));
        if (canLeave) {
            navigation.dispatch(data.action);
        }
    });
};
