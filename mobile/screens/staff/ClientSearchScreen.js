import { isGeneralStaff } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import ClientSearchList from '../../components/clients/ClientSearchList';
import AppButton from '../../components/ui/AppButton';
import Screen from '../../components/ui/Screen';
import { useGym } from '../../src/hooks/useGym';

const ClientSearchScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { user } = useGym();

    return (
        <Screen title={t('tabs.Clients')}>
            <ClientSearchList onSelect={member => navigation.navigate('Member', { member })}>
                {isGeneralStaff(user) && (
                    <AppButton
                        variant="tonal"
                        isCompact
                        icon="plus"
                        label={t('clients.newMember')}
                        onPress={() => navigation.navigate('UserForm', { role: 'member' })}
                    />
                )}
            </ClientSearchList>
        </Screen>
    );
};

export default ClientSearchScreen;
