import { useTranslation } from 'react-i18next';
import { useWeights } from '../../src/hooks/medical';
import { useGym } from '../../src/hooks/useGym';
import { useMenuLink } from '../../src/hooks/useMenuLink';
import { useIsOffline } from '../../src/store/connectionStore';
import Callout from '../ui/Callout';
import MenuCard from '../ui/MenuCard';
import QueryError from '../ui/QueryError';
import WeightCard from './WeightCard';

/** On a member's Profile: the weight chart if they have records, and a link to them. */
const OwnMedicalSummary = () => {
    const { t } = useTranslation();
    const createLink = useMenuLink();
    const isOffline = useIsOffline();
    const weightsQuery = useWeights(useGym().user.id);
    const weights = weightsQuery.data;

    return (
        <>
            {isOffline && <Callout tone="muted" message={t('weight.offline')} />}
            <QueryError query={weightsQuery} />
            {weights?.recordCount > 0 && <WeightCard weights={weights.items} />}
            <MenuCard
                items={[createLink('clipboard-pulse-outline', 'medical.title', 'MedicalRecords')]}
            />
        </>
    );
};

export default OwnMedicalSummary;
