import { isClinician, isGeneralStaff } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { useClients } from '../../src/hooks/users';
import AppText from '../ui/AppText';
import QueryList from '../ui/QueryList';
import SearchField from '../ui/SearchField';
import ClientRow from './ClientRow';

/** A search field and `children` over the matching members. Rows are memoized on `onSelect`. */
const ClientSearchList = ({ onSelect, children }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const [searchText, setSearchText] = useState('');
    const clientsQuery = useClients(searchText);
    const emptyHintKey = isGeneralStaff(user) ? 'clients.noMembersHint' : 'clients.noClientsHint';
    const noMatchHintKey =
        user.role === 'trainer' ? 'clients.trainerScopeHint' : 'clients.noMatchHint';

    return (
        <QueryList
            query={clientsQuery}
            renderItem={client => <ClientRow client={client} onSelect={onSelect} />}
            header={
                <>
                    <SearchField
                        label={t('clients.search')}
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                    {isClinician(user) && !searchText && (
                        <AppText variant="bodySmall" color="muted">
                            {t('clients.clinicianHint')}
                        </AppText>
                    )}
                    {children}
                </>
            }
            empty={{
                icon: 'account-search-outline',
                title: t(searchText ? 'clients.noMatch' : 'clients.empty'),
                message: t(searchText ? noMatchHintKey : emptyHintKey),
            }}
        />
    );
};

export default ClientSearchList;
