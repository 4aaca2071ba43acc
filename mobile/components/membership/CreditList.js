import { groupByValidityPeriod } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useCreditBatches } from '../../src/hooks/credits';
import { useToday } from '../../src/hooks/useGym';
import QueryList from '../ui/QueryList';
import CreditPeriod from './CreditPeriod';

const CreditList = ({ memberId, header, emptyMessage }) => {
    const { t } = useTranslation();
    const today = useToday();
    const creditsQuery = useCreditBatches(memberId);

    return (
        <QueryList
            query={creditsQuery}
            items={groupByValidityPeriod(creditsQuery.data ?? [], today)}
            renderItem={period => <CreditPeriod period={period} />}
            header={header}
            empty={{
                icon: 'ticket-confirmation-outline',
                title: t('credits.empty'),
                message: emptyMessage,
            }}
        />
    );
};

export default CreditList;
