import { useTranslation } from 'react-i18next';
import CreditList from '../../components/membership/CreditList';
import Screen from '../../components/ui/Screen';

const CreditsScreen = () => {
    const { t } = useTranslation();

    return (
        <Screen title={t('credits.title')}>
            <CreditList emptyMessage={t('credits.askReception')} />
        </Screen>
    );
};

export default CreditsScreen;
