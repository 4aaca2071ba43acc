import { isClinician } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CreditsSection from '../../components/clients/CreditsSection';
import HistorySection from '../../components/clients/HistorySection';
import OverviewSection from '../../components/clients/OverviewSection';
import MedicalSection from '../../components/medical/MedicalSection';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useGym } from '../../src/hooks/useGym';
import { useClient } from '../../src/hooks/users';

const SECTIONS = { overview: OverviewSection, credits: CreditsSection, history: HistorySection };
const CLINICIAN_SECTIONS = { ...SECTIONS, medical: MedicalSection };

const MemberScreen = ({ route }) => {
    const { t } = useTranslation();
    const [sectionName, setSectionName] = useState('overview');
    const { data: client, error } = useClient(route.params.member.id);
    const member = client ?? route.params.member;

    const sections = isClinician(useGym().user) ? CLINICIAN_SECTIONS : SECTIONS;
    const Section = sections[sectionName];
    const tabs = (
        <SegmentedTabs
            values={Object.keys(sections)}
            selectedValue={sectionName}
            getLabel={name => t(`clients.section.${name}`)}
            onSelect={setSectionName}
        />
    );

    return (
        <Screen
            title={member.name}
            subtitle={client && t('credits.count', { count: client.usableCredits })}>
            {error?.code === 'FORBIDDEN' ? (
                <ScrollContent>
                    <EmptyState
                        icon="account-lock-outline"
                        tone="muted"
                        title={t('clients.forbidden')}
                        message={t('clients.trainerScopeHint')}
                    />
                </ScrollContent>
            ) : (
                <Section member={member} tabs={tabs} />
            )}
        </Screen>
    );
};

export default MemberScreen;
