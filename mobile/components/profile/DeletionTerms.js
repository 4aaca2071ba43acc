import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import DetailRow from '../ui/DetailRow';

const DeletionTerms = () => {
    const { t } = useTranslation();

    return (
        <Card>
            <DetailRow
                icon="delete-outline"
                text={t('privacy.removed')}
                caption={t('privacy.removedHint')}
            />
            <DetailRow
                icon="chart-box-outline"
                text={t('privacy.totalsKept')}
                caption={t('privacy.totalsKeptHint')}
            />
            <DetailRow
                icon="clipboard-pulse-outline"
                text={t('privacy.clinicalKept')}
                caption={t('privacy.clinicalKeptHint')}
            />
        </Card>
    );
};

export default DeletionTerms;
