import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { useClients } from '../../src/hooks/users';
import QueryList from '../ui/QueryList';
import SearchField from '../ui/SearchField';
import ClientRow from './ClientRow';

/** A search field and `children` over the matching members. Rows are memoized on `onSelect`. */
const ClientSearchList = ({ onSelect, children }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const [searchText, setSearchText] = useState('');
    const clientsQuery = useClients(searchText);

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
                    {children}
                </>
            }
            empty={{
                icon: 'account-search-outline',
                title: t(searchText ? 'clients.noMatch' : 'clients.empty'),
                message: t(searchText ? 'clients.noMatchHint' : `clients.emptyHint.${user.role}`),
            }}
        />
    );
};

export default ClientSearchList;
