import { create } from 'zustand';

/**
 * @typedef {object} DialogRequest
 * @property {string} title
 * @property {string} [message]
 * @property {object} [affected] AffectedBookingList's props. It is shown under the message.
 * @property {{label: string, value: unknown, isDestructive?: boolean}[]} actions
 * @property {string} [dismissLabel]
 */

/** `feedbackCount` rises when a toast appears and when a dialog opens or closes. */
export const useFeedbackStore = create(() => ({ toast: null, dialog: null, feedbackCount: 0 }));

const updateFeedback = feedback =>
    useFeedbackStore.setState(({ feedbackCount }) => ({
        ...feedback,
        feedbackCount: feedbackCount + 1,
    }));

export const displayToast = message =>
    updateFeedback({ toast: { id: useFeedbackStore.getState().feedbackCount, message } });

export const dismissToast = () => useFeedbackStore.setState({ toast: null });

export const closeDialog = value => {
    const { dialog } = useFeedbackStore.getState();
    if (dialog) {
        updateFeedback({ dialog: null });
        dialog.resolve(value);
    }
};

/**
 * @param {DialogRequest} request
 * @returns {Promise<unknown>} The chosen action's value, or undefined if the dialog is dismissed.
 */
export const openDialog = request => {
    closeDialog();
    return new Promise(resolve => updateFeedback({ dialog: { ...request, resolve } }));
};

export const requestConfirmation = async ({ confirmLabel, isDestructive = true, ...request }) =>
    Boolean(
        await openDialog({
            ...request,
            actions: [{ label: confirmLabel, value: true, isDestructive }],
        }),
    );
