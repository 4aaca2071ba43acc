import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import Callout from '../ui/Callout';
import DetailRow from '../ui/DetailRow';

const CancellationOutcome = ({ booking }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const wasBatchExpired = booking.creditValidUntil < gymTime.toDate(booking.updatedAt);

    return (
        <>
            {booking.cancelReason ? (
                <DetailRow
                    icon="message-text-outline"
                    text={booking.cancelReason}
                    caption={t('sessions.cancelReason')}
                />
            ) : null}
            {booking.creditRestored ? (
                <Callout tone="success" message={t('sessions.creditReturned')} />
            ) : (
                <Callout
                    tone="warning"
                    message={t(
                        wasBatchExpired
                            ? 'sessions.creditBatchExpired'
                            : 'sessions.creditNotReturned',
                    )}
                />
            )}
        </>
    );
};

export default CancellationOutcome;
