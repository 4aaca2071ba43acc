import { useTranslation } from 'react-i18next';
import LedgerEntryCard from '../components/membership/LedgerEntryCard';
import QueryList from '../components/ui/QueryList';
import Screen from '../components/ui/Screen';
import { useLedger } from '../src/hooks/credits';
import { formatDateRange } from '../src/utils/formatting';

const BatchHistoryScreen = ({ route }) => {
    const { t } = useTranslation();
    const { batch } = route.params;
    const ledgerQuery = useLedger(batch.id);

    return (
        <Screen
            title={t('credits.history')}
            subtitle={formatDateRange(batch.validFrom, batch.validUntil)}>
            <QueryList
                query={ledgerQuery}
                renderItem={entry => <LedgerEntryCard entry={entry} />}
                empty={{
                    icon: 'history',
                    title: t('credits.noHistory'),
                    message: t('credits.noHistoryHint'),
                }}
            />
        </Screen>
    );
};

export default BatchHistoryScreen;
