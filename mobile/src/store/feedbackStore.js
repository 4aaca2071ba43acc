import { create } from 'zustand';

/**
 * @typedef {object} DialogRequest
 * @property {string} title
 * @property {string} [message]
 * @property {object} [affected] AffectedBookingList's props. It is shown under the message.
 * @property {{label: string, value: unknown, isDestructive?: boolean}[]} actions
 * @property {string} [dismissLabel]
 */

export const useFeedbackStore = create(() => ({ toast: null, dialog: null }));

let toastCount = 0;

export const displayToast = message => {
    toastCount += 1;
    useFeedbackStore.setState({ toast: { id: toastCount, message } });
};

export const dismissToast = () => useFeedbackStore.setState({ toast: null });

export const closeDialog = value => {
    const { dialog } = useFeedbackStore.getState();
    useFeedbackStore.setState({ dialog: null });
    dialog?.resolve(value);
};

/**
 * @param {DialogRequest} request
 * @returns {Promise<unknown>} The chosen action's value, or undefined if the dialog is dismissed.
 */
export const openDialog = request => {
    closeDialog();
    return new Promise(resolve => useFeedbackStore.setState({ dialog: { ...request, resolve } }));
};

export const requestConfirmation = async ({ confirmLabel, isDestructive = true, ...request }) =>
    Boolean(
        await openDialog({
            ...request,
            actions: [{ label: confirmLabel, value: true, isDestructive }],
        }),
    );
