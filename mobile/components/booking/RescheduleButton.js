import { getRescheduleError } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProviders } from '../../src/hooks/providers';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import { useIsOffline } from '../../src/store/connectionStore';
import AppButton from '../ui/AppButton';

const RescheduleButton = ({ booking }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { user, settings } = useGym();
    const now = useNow();
    const isOffline = useIsOffline();
    const isProviderInactive = useProviders().data?.every(({ id }) => id !== booking.providerId);

    if (isProviderInactive || getRescheduleError(booking, { user, settings, now })) {
        return null;
    }
    return (
        <AppButton
            variant="tonal"
            label={t('reschedule.title')}
            disabled={isOffline}
            onPress={() => navigation.navigate('Reschedule', { booking })}
        />
    );
};

export default RescheduleButton;
