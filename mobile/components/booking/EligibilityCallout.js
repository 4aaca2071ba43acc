import { isBatchExpired } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useCreditBatches } from '../../src/hooks/credits';
import { useLacksMembership } from '../../src/hooks/memberships';
import { useAudience } from '../../src/hooks/useAudience';
import { useToday } from '../../src/hooks/useGym';
import Callout from '../ui/Callout';

/** Warns before a time is picked if no booking could succeed. A member omits `member`. */
const EligibilityCallout = ({ member }) => {
    const { t } = useTranslation();
    const today = useToday();
    const lacksMembership = useLacksMembership(member?.id);
    const { data: batches } = useCreditBatches(member?.id);
    const audience = useAudience();

    if (lacksMembership) {
        return <Callout tone="warning" message={t(`book.needsMembership.${audience}`)} />;
    }
    if (batches?.every(batch => batch.remaining === 0 || isBatchExpired(batch, today))) {
        return <Callout tone="warning" message={t(`book.needsCredits.${audience}`)} />;
    }
    return null;
};

export default EligibilityCallout;
