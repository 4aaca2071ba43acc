import { isGeneralStaff, isPastCancelDeadline } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useDisplayableData } from '../../src/hooks/useDisplayableData';
import { useGym } from '../../src/hooks/useGym';
import { useWindowWaitlist } from '../../src/hooks/waitlist';
import { useNow } from '../../src/store/clockStore';
import LeaveWaitlistButton from '../booking/LeaveWaitlistButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import Card from '../ui/Card';
import ItemSummary from '../ui/ItemSummary';
import QueryError from '../ui/QueryError';

const WindowWaitlist = ({ groupWindow, hasFreeCapacity }) => {
    const { t } = useTranslation();
    const { user, settings } = useGym();
    const isPastDeadline = isPastCancelDeadline(groupWindow, settings, useNow());
    const waitlistQuery = useWindowWaitlist(groupWindow.id);
    const entries = useDisplayableData(waitlistQuery);

    if (!entries?.length) {
        return <QueryError query={waitlistQuery} />;
    }
    return (
        <Card>
            <AppText variant="labelMedium" color="muted">
                {t('waitlist.title')}
            </AppText>
            {hasFreeCapacity && (
                <Callout
                    message={t(isPastDeadline ? 'waitlist.notifiedHint' : 'waitlist.skippedHint')}
                />
            )}
            {entries.map(entry => (
                <ItemSummary
                    key={entry.id}
                    title={entry.member.name}
                    subtitle={t('waitlist.position', { position: entry.position })}
                    trailing={
                        isGeneralStaff(user) && (
                            <LeaveWaitlistButton entry={entry} label={t('waitlist.remove')} />
                        )
                    }
                />
            ))}
        </Card>
    );
};

export default WindowWaitlist;
