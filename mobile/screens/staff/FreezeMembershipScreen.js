import { DAYS_PER_WEEK, addDays, freezeMembershipSchema, getLaterDate } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MembershipSummary from '../../components/clients/MembershipSummary';
import CheckField from '../../components/forms/CheckField';
import DateRangeFields from '../../components/forms/DateRangeFields';
import FormScreen from '../../components/forms/FormScreen';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useFreezeMembership } from '../../src/hooks/memberships';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useEditVersion } from '../../src/hooks/useEditVersion';
import { useToday } from '../../src/hooks/useGym';

const FREEZE_MODES = ['dated', 'indefinite'];

const FreezeMembershipScreen = ({ route }) => {
    const { t } = useTranslation();
    const { member, membership } = route.params;
    const { id } = membership;
    const startDate = getLaterDate(useToday(), membership.startDate);
    const [mode, setMode] = useState('dated');
    const freezeMembership = useFreezeMembership();
    const { version, newerRecord } = useEditVersion(membership, freezeMembership);
    const form = useApiForm({
        schema: freezeMembershipSchema,
        defaultValues: {
            id,
            version,
            startDate,
            endDate: addDays(startDate, DAYS_PER_WEEK - 1),
            extendMembership: true,
            extendCredits: true,
        },
        mutation: freezeMembership,
        toVariables: values => (mode === 'dated' ? { ...values, version } : { id, version }),
        onSuccess: useCloseScreen(),
    });

    const selectMode = newMode => {
        // Hidden fields must not keep an error that blocks the save.
        form.reset();
        setMode(newMode);
    };

    return (
        <FormScreen
            form={form}
            title={t('freeze.title')}
            subtitle={member.name}
            submitLabel={t('freeze.start')}>
            <Card>
                <MembershipSummary membership={newerRecord ?? membership} />
            </Card>
            <SegmentedTabs
                values={FREEZE_MODES}
                selectedValue={mode}
                getLabel={value => t(`freeze.mode.${value}`)}
                onSelect={selectMode}
            />
            <AppText color="muted">{t(`freeze.hint.${mode}`)}</AppText>
            {mode === 'dated' && (
                <>
                    <DateRangeFields
                        start={{ name: 'startDate', label: t('common.firstDay') }}
                        end={{ name: 'endDate', label: t('common.lastDay') }}
                    />
                    <Column gap={0}>
                        <CheckField name="extendMembership" label={t('freeze.extendMembership')} />
                        <CheckField name="extendCredits" label={t('freeze.extendCredits')} />
                    </Column>
                </>
            )}
        </FormScreen>
    );
};

export default FreezeMembershipScreen;
