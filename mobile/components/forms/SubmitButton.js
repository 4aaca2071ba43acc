import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../src/utils/requestError';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';

/** Submits `form`, a result of useApiForm, and shows its last failure. */
const SubmitButton = ({ form, ...buttonProps }) => {
    const { t } = useTranslation();
    const { errors } = useFormState({ control: form.control });

    return (
        <>
            {form.submitError && (
                <Callout tone="error" message={describeError(form.submitError, t)} />
            )}
            {/* In a long form, the invalid field can be off screen. */}
            {Object.keys(errors).length > 0 && (
                <AppText variant="labelMedium" color="error" align="center">
                    {t('common.checkFields')}
                </AppText>
            )}
            <AppButton mutation={form.mutation} onPress={form.submit} {...buttonProps} />
        </>
    );
};

export default SubmitButton;
