import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { describeFieldError } from '../../src/utils/requestError';
import AppText from '../ui/AppText';
import Column from '../ui/Column';

/**
 * A control's label above it, and its error or hint below.
 * @param {{error?: import('@kettlebook/domain').FieldError}} props
 */
const FieldFrame = ({ ref, label, isOptional = false, hint, error, children }) => {
    const { t } = useTranslation();
    const errorText = error && describeFieldError(error, t);
    useAnnouncement(errorText);

    return (
        <Column ref={ref} gap={4}>
            {label ? (
                <AppText variant="labelMedium" color="muted">
                    {isOptional ? t('common.optionalLabel', { label }) : label}
                </AppText>
            ) : null}
            {children}
            {error && (
                <AppText variant="bodySmall" color="error" role="alert">
                    {errorText}
                </AppText>
            )}
            {hint && !error ? (
                <AppText variant="bodySmall" color="muted">
                    {hint}
                </AppText>
            ) : null}
        </Column>
    );
};

export default FieldFrame;
