import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../src/utils/formatting';
import FreezeCallout from '../membership/FreezeCallout';
import MembershipStatusPill from '../membership/MembershipStatusPill';
import DetailRow from '../ui/DetailRow';
import ItemSummary from '../ui/ItemSummary';

const MembershipSummary = ({ membership }) => {
    const { t } = useTranslation();

    return (
        <>
            <ItemSummary
                title={membership.planName}
                subtitle={formatDateRange(membership.startDate, membership.endDate)}
                trailing={<MembershipStatusPill membership={membership} />}
            />
            <FreezeCallout membership={membership} />
            {membership.notes ? (
                <DetailRow
                    icon="note-text-outline"
                    text={membership.notes}
                    caption={t('membership.notesHint')}
                />
            ) : null}
        </>
    );
};

export default MembershipSummary;
