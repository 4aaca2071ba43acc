import { getCancelDeadline, isMember, isPastCancelDeadline } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useAudience } from '../../src/hooks/useAudience';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import { formatDate } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import DetailRow from '../ui/DetailRow';

/** The batch that will pay for `session` and its cancellation deadline, or why it cannot be booked. */
const BookingTerms = ({ session, batch, lacksMembership }) => {
    const { t } = useTranslation();
    const { user, settings, gymTime } = useGym();
    const now = useNow();
    const audience = useAudience();

    if (lacksMembership) {
        return <Callout tone="error" message={t(`book.needsMembership.${audience}`)} />;
    }
    if (!batch) {
        return (
            <>
                <Callout tone="error" message={t('errors.NO_VALID_CREDITS')} />
                <AppText color="muted">
                    {t(isMember(user) ? 'credits.askReception' : 'book.needsCredits.employee')}
                </AppText>
            </>
        );
    }
    const deadline = gymTime.formatDateTime(getCancelDeadline(session, settings));
    return (
        <>
            <DetailRow
                icon="ticket-confirmation-outline"
                text={t('book.usesCredit')}
                caption={t('book.batch', {
                    expiry: formatDate(batch.validUntil),
                    remaining: batch.remaining,
                    total: batch.total,
                })}
            />
            {isPastCancelDeadline(session, settings, now) ? (
                <Callout tone="warning" message={t(`book.deadlinePassed.${audience}`)} />
            ) : (
                <DetailRow icon="backup-restore" text={t('book.cancelUntil', { deadline })} />
            )}
        </>
    );
};

export default BookingTerms;
