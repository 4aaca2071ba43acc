import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** Frames the record that someone else saved while this form was open. */
const NewerVersionCard = ({ children }) => {
    const { t } = useTranslation();

    return (
        <Card>
            <AppText variant="labelMedium" color="warning">
                {t('common.newerVersion')}
            </AppText>
            {children}
        </Card>
    );
};

export default NewerVersionCard;
