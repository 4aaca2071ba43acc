import { useTranslation } from 'react-i18next';
import MedicalSection from '../../components/medical/MedicalSection';
import Screen from '../../components/ui/Screen';
import { useGym } from '../../src/hooks/useGym';

const MedicalRecordsScreen = () => {
    const { t } = useTranslation();
    const { user } = useGym();

    return (
        <Screen title={t('medical.title')}>
            <MedicalSection member={user} />
        </Screen>
    );
};

export default MedicalRecordsScreen;
