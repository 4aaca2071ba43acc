import { isGeneralStaff } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ClientRow from '../../components/clients/ClientRow';
import AppButton from '../../components/ui/AppButton';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { useGym } from '../../src/hooks/useGym';
import { useClients } from '../../src/hooks/users';

const ClientSearchScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const [searchText, setSearchText] = useState('');
    const clientsQuery = useClients(searchText);

    const header = (
        <>
            <SearchField
                label={t('clients.search')}
                value={searchText}
                onChangeText={setSearchText}
            />
            {isGeneralStaff(user) && (
                <AppButton
                    variant="tonal"
                    isCompact
                    icon="plus"
                    label={t('clients.newMember')}
                    onPress={() => navigation.navigate('UserForm', { role: 'member' })}
                />
            )}
        </>
    );

    return (
        <Screen title={t('tabs.Clients')}>
            <QueryList
                query={clientsQuery}
                renderItem={client => <ClientRow client={client} />}
                header={header}
                empty={{
                    icon: 'account-search-outline',
                    title: t(searchText ? 'clients.noMatch' : 'clients.empty'),
                    message: t(searchText ? 'clients.noMatchHint' : 'clients.emptyHint'),
                }}
            />
        </Screen>
    );
};

export default ClientSearchScreen;
