import { isGeneralStaff, isMember } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import CreditBatchCard from '../components/membership/CreditBatchCard';
import LedgerEntryCard from '../components/membership/LedgerEntryCard';
import AppButton from '../components/ui/AppButton';
import QueryList from '../components/ui/QueryList';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import { useCreditBatches, useLedger } from '../src/hooks/credits';
import { useGym } from '../src/hooks/useGym';

const BatchHistoryScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const { id, memberId } = route.params.batch;
    const { data: batches } = useCreditBatches(isMember(user) ? undefined : memberId);
    const batch = batches?.find(candidate => candidate.id === id) ?? route.params.batch;
    const ledgerQuery = useLedger(id);

    return (
        <Screen title={t('credits.history')}>
            <QueryList
                query={ledgerQuery}
                renderItem={entry => <LedgerEntryCard entry={entry} />}
                header={
                    <>
                        <CreditBatchCard batch={batch} />
                        {isGeneralStaff(user) && (
                            <AppButton
                                variant="tonal"
                                label={t('credits.adjust')}
                                onPress={() => navigation.navigate('AdjustBatch', { batch })}
                            />
                        )}
                        <SectionTitle title={t('credits.changes')} />
                    </>
                }
            />
        </Screen>
    );
};

export default BatchHistoryScreen;
