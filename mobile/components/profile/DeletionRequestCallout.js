import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { formatDate } from '../../src/utils/formatting';
import Callout from '../ui/Callout';

const DeletionRequestCallout = ({ member: { deletionRequestedAt } }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();

    if (!deletionRequestedAt) {
        return null;
    }
    return (
        <Callout
            tone="warning"
            message={t('privacy.requestedOn', {
                date: formatDate(gymTime.toDate(deletionRequestedAt)),
            })}
        />
    );
};

export default DeletionRequestCallout;
