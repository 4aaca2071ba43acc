import { getMembershipStatus } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../src/hooks/useGym';
import Pill from '../ui/Pill';

const TONES_BY_STATUS = {
    active: 'success',
    upcoming: 'info',
    frozen: 'info',
    expired: 'error',
    cancelled: 'muted',
    none: 'muted',
};

// Recomputed here, because a cached membership can pass its end date while the phone is offline.
const getDisplayStatus = (membership, today) => {
    if (!membership) {
        return 'none';
    }
    const status = getMembershipStatus(membership, today);
    return status === 'active' && membership.startDate > today ? 'upcoming' : status;
};

const MembershipStatusPill = ({ membership }) => {
    const { t } = useTranslation();
    const status = getDisplayStatus(membership, useToday());
    return <Pill label={t(`membership.status.${status}`)} tone={TONES_BY_STATUS[status]} />;
};

export default MembershipStatusPill;
