import { hasUnfinishedDatedFreeze } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../src/hooks/useGym';
import { formatDateRange } from '../../src/utils/formatting';
import Callout from '../ui/Callout';

const FreezeCallout = ({ membership }) => {
    const { t } = useTranslation();
    const today = useToday();

    if (!membership || !hasUnfinishedDatedFreeze(membership, today)) {
        return null;
    }
    return (
        <Callout
            message={t('freeze.period', {
                dates: formatDateRange(membership.freezeStartDate, membership.freezeEndDate),
            })}
        />
    );
};

export default FreezeCallout;
