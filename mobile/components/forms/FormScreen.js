import { useTranslation } from 'react-i18next';
import { useDiscardPrompt } from '../../src/hooks/useDiscardPrompt';
import Screen from '../ui/Screen';
import FormScrollView from './FormScrollView';
import SubmitButton from './SubmitButton';

/** A screen of fields over a submit button, for a `form` from useApiForm. */
const FormScreen = ({ form, title, subtitle, submitLabel, isDestructive, footer, children }) => {
    const { t } = useTranslation();
    useDiscardPrompt(form);

    return (
        <Screen title={title} subtitle={subtitle}>
            <FormScrollView form={form}>
                {children}
                <SubmitButton
                    form={form}
                    label={submitLabel ?? t('common.save')}
                    isDestructive={isDestructive}
                />
                {footer}
            </FormScrollView>
        </Screen>
    );
};

export default FormScreen;
