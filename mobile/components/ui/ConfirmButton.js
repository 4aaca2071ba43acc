import { requestConfirmation } from '../../src/store/feedbackStore';
import AppButton from './AppButton';

/**
 * Asks a question, then submits `mutation` with `variables`. Also takes AppButton's props.
 * @param {{question: {title: string, message?: string, confirmLabel?: string, dismissLabel?: string}}} props
 */
const ConfirmButton = ({ question, variables, onSuccess, ...buttonProps }) => {
    const { label, mutation, isDestructive = false } = buttonProps;

    const confirmAndSubmit = async () => {
        if (await requestConfirmation({ confirmLabel: label, isDestructive, ...question })) {
            await mutation.submit(variables, { onSuccess });
        }
    };

    return <AppButton {...buttonProps} onPress={confirmAndSubmit} />;
};

export default ConfirmButton;
