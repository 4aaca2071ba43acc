import { addDays } from '@kettlebook/domain';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ExpiringReport from '../../components/admin/ExpiringReport';
import ProviderReport from '../../components/admin/ProviderReport';
import DateTimeField from '../../components/forms/DateTimeField';
import AppText from '../../components/ui/AppText';
import EqualColumns from '../../components/ui/EqualColumns';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useToday } from '../../src/hooks/useGym';

const SUBJECTS = ['providers', 'memberships', 'credits'];
const DEFAULT_RANGE_DAYS = 30;

// Activity is reported for the past, and expiry for the future.
const getDefaultRange = (subject, today) =>
    subject === 'providers'
        ? { from: addDays(today, -DEFAULT_RANGE_DAYS), to: today }
        : { from: today, to: addDays(today, DEFAULT_RANGE_DAYS) };

const ReportsScreen = () => {
    const { t } = useTranslation();
    const today = useToday();
    const [subject, setSubject] = useState('providers');
    const form = useForm({ defaultValues: getDefaultRange(subject, today) });
    const [from, to] = form.watch(['from', 'to']).slice().sort();

    const selectSubject = newSubject => {
        setSubject(newSubject);
        form.reset(getDefaultRange(newSubject, today));
    };

    const header = (
        <FormProvider {...form}>
            <SegmentedTabs
                values={SUBJECTS}
                selectedValue={subject}
                getLabel={value => t(`reports.subject.${value}`)}
                onSelect={selectSubject}
            />
            <EqualColumns>
                <DateTimeField name="from" label={t('common.from')} />
                <DateTimeField name="to" label={t('common.to')} />
            </EqualColumns>
            <AppText variant="bodySmall" color="muted">
                {t(`reports.intro.${subject}`)}
            </AppText>
        </FormProvider>
    );
    const Report = subject === 'providers' ? ProviderReport : ExpiringReport;

    return (
        <Screen title={t('reports.title')}>
            <Report subject={subject} range={{ from, to }} header={header} />
        </Screen>
    );
};

export default ReportsScreen;
