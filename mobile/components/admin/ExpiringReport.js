import { useTranslation } from 'react-i18next';
import { useExpiringReport } from '../../src/hooks/reports';
import { formatDate, joinDetails } from '../../src/utils/formatting';
import MemberLinkCard from '../clients/MemberLinkCard';
import QueryList from '../ui/QueryList';

const describeRow = ({ planName, endDate, remaining, validUntil }, t) =>
    planName
        ? joinDetails(planName, t('reports.ends', { date: formatDate(endDate) }))
        : joinDetails(
              t('credits.count', { count: remaining }),
              t('credits.expires', { date: formatDate(validUntil) }),
          );

const ExpiringReport = ({ subject, range, header }) => {
    const { t } = useTranslation();
    const reportQuery = useExpiringReport(subject, range);

    return (
        <QueryList
            query={reportQuery}
            renderItem={row => (
                <MemberLinkCard member={row.member} subtitle={describeRow(row, t)} />
            )}
            header={header}
            empty={{
                icon: 'check-all',
                tone: 'success',
                title: t('reports.empty'),
                message: t('reports.emptyHint'),
            }}
        />
    );
};

export default ExpiringReport;
