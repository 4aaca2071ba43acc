import { isClinician } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMedicalRecords, useWeights } from '../../src/hooks/medical';
import { useDisplayableData } from '../../src/hooks/useDisplayableData';
import { useGym } from '../../src/hooks/useGym';
import AppButton from '../ui/AppButton';
import ButtonRow from '../ui/ButtonRow';
import QueryContent from '../ui/QueryContent';
import QueryList from '../ui/QueryList';
import MedicalRecordCard from './MedicalRecordCard';
import WeightCard from './WeightCard';

/** A member's chart and records: editable for a clinician, read-only for the member. */
const MedicalSection = ({ member, tabs }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { user } = useGym();
    const recordsQuery = useMedicalRecords(member.id);
    const weightsQuery = useWeights(member.id);
    const records = useDisplayableData(recordsQuery);

    const header = (
        <>
            {tabs}
            {records?.length > 0 && (
                <QueryContent query={weightsQuery} skeletonRowCount={2}>
                    {({ items }) => <WeightCard weights={items} />}
                </QueryContent>
            )}
            <ButtonRow>
                {isClinician(user) && (
                    <AppButton
                        isCompact
                        label={t('medical.newRecord')}
                        onPress={() => navigation.navigate('MedicalRecordForm', { member })}
                    />
                )}
                <AppButton
                    variant="tonal"
                    isCompact
                    label={t('accessLog.title')}
                    onPress={() => navigation.navigate('AccessLog', { member })}
                />
            </ButtonRow>
        </>
    );

    return (
        <QueryList
            query={recordsQuery}
            renderItem={record => <MedicalRecordCard record={record} member={member} />}
            header={header}
            empty={{
                icon: 'clipboard-pulse-outline',
                title: t('medical.empty'),
                message: t('medical.emptyHint'),
            }}
        />
    );
};

export default MedicalSection;
