import { useTranslation } from 'react-i18next';
import { describeError } from '../../src/utils/requestError';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';

/** Submits `form`, a result of useApiForm, and shows its last failure. */
const SubmitButton = ({ form, ...buttonProps }) => {
    const { t } = useTranslation();

    return (
        <>
            {form.submitError && (
                <Callout tone="error" message={describeError(form.submitError, t)} />
            )}
            <AppButton mutation={form.mutation} onPress={form.submit} {...buttonProps} />
        </>
    );
};

export default SubmitButton;
