import { isBookingConflict, selectCreditBatch } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreditBatches } from '../../src/hooks/credits';
import { useLacksMembership } from '../../src/hooks/memberships';
import { useBookSession } from '../../src/hooks/useBookSession';
import { useGym } from '../../src/hooks/useGym';
import { useIsMountedRef } from '../../src/hooks/useIsMountedRef';
import { displayToast } from '../../src/store/feedbackStore';
import { describeError } from '../../src/utils/requestError';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';
import Column from '../ui/Column';
import QueryContent from '../ui/QueryContent';
import Sheet from '../ui/Sheet';
import BookingResult from './BookingResult';
import BookingTerms from './BookingTerms';
import SessionSummary from './SessionSummary';

const getFailureCallout = ({ error, isDisabled }, t) => {
    if (error?.code === 'OFFLINE') {
        return {
            tone: 'warning',
            message: t(isDisabled ? 'book.outcomeUnknown' : 'book.retryIsSafe'),
        };
    }
    if (isDisabled) {
        return { tone: 'warning', message: t('book.offline') };
    }
    return error && { tone: 'error', message: describeError(error, t) };
};

/** An employee passes the `member` whom they are booking for. */
const ConfirmBookingSheet = ({ session, member, onRepeat, onClose }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const creditsQuery = useCreditBatches(member?.id);
    const lacksMembership = useLacksMembership(member?.id);
    const bookSession = useBookSession({ session, memberId: member?.id });
    const { booking } = bookSession;
    const [submittedBatch, setSubmittedBatch] = useState(null);
    const isOpenRef = useIsMountedRef();

    if (booking) {
        return (
            <Sheet title={t('book.booked')} onClose={onClose}>
                <BookingResult booking={booking} onClose={onClose} />
            </Sheet>
        );
    }

    // The sheet can be dismissed before the response arrives, and then a toast gives the outcome.
    const reportSuccess = () => !isOpenRef.current && displayToast(t('book.booked'));
    const reportFailure = error => {
        if (isOpenRef.current && !isBookingConflict(error.code)) {
            return;
        }
        if (isOpenRef.current) {
            onClose();
        }
        displayToast(describeError(error, t));
    };

    // Until the outcome is known, the credits may already show this booking's own charge.
    const isAwaitingOutcome = bookSession.isPending || bookSession.error?.code === 'OFFLINE';
    const batch = isAwaitingOutcome
        ? submittedBatch
        : selectCreditBatch(creditsQuery.data ?? [], gymTime.toDate(session.start));
    const isBookable = Boolean(batch) && !lacksMembership;
    const submitBooking = () => {
        setSubmittedBatch(batch);
        bookSession.submit({ onSuccess: reportSuccess, onError: reportFailure });
    };
    const failureCallout = getFailureCallout(bookSession, t);

    return (
        <Sheet
            title={
                member ? t('book.confirmForTitle', { name: member.name }) : t('book.confirmTitle')
            }
            onClose={onClose}>
            <Column>
                <SessionSummary session={session} />
                <QueryContent query={creditsQuery} skeletonRowCount={1}>
                    {() => (
                        <BookingTerms
                            session={session}
                            batch={batch}
                            lacksMembership={lacksMembership}
                        />
                    )}
                </QueryContent>
                {isBookable && failureCallout && <Callout {...failureCallout} />}
            </Column>
            <AppButton
                label={t(member ? 'book.submitForMember' : 'book.confirm')}
                mutation={bookSession}
                disabled={!isBookable}
                onPress={submitBooking}
            />
            {onRepeat && (
                <AppButton variant="text" isCompact label={t('series.title')} onPress={onRepeat} />
            )}
        </Sheet>
    );
};

export default ConfirmBookingSheet;
