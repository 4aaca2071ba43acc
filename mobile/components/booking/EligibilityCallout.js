import { hasActiveMembership, isBatchExpired } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useCreditBatches } from '../../src/hooks/credits';
import { useCurrentMembership } from '../../src/hooks/memberships';
import { useToday } from '../../src/hooks/useGym';
import Callout from '../ui/Callout';

/** Tells the signed-in member, before they pick a time, if no booking could succeed. */
const EligibilityCallout = () => {
    const { t } = useTranslation();
    const today = useToday();
    const { data: membership } = useCurrentMembership();
    const { data: batches } = useCreditBatches();

    if (membership === null || (membership && !hasActiveMembership([membership], today))) {
        return <Callout tone="warning" message={t('book.needsMembership')} />;
    }
    if (batches?.every(batch => batch.remaining === 0 || isBatchExpired(batch, today))) {
        return <Callout tone="warning" message={t('book.needsCredits')} />;
    }
    return null;
};

export default EligibilityCallout;
