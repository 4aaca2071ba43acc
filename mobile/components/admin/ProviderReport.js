import { useTranslation } from 'react-i18next';
import { useProviderReport } from '../../src/hooks/reports';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import EqualColumns from '../ui/EqualColumns';
import Figure, { MIN_FIGURE_WIDTH } from '../ui/Figure';
import ItemSummary from '../ui/ItemSummary';
import Meter from '../ui/Meter';
import QueryList from '../ui/QueryList';
import UserAvatar from '../ui/UserAvatar';

const formatPercent = ratio => (ratio === null ? '–' : `${Math.round(ratio * 100)}%`);

const formatHours = minutes => Number((minutes / 60).toFixed(1));

const ProviderReportCard = ({ row }) => {
    const { t } = useTranslation();
    const hours = {
        percent: formatPercent(row.utilization),
        booked: formatHours(row.bookedMinutes),
        available: formatHours(row.availableMinutes),
    };

    return (
        <Card>
            <ItemSummary
                leading={<UserAvatar user={row} size={40} />}
                title={row.name}
                subtitle={t(`roles.${row.role}`)}
            />
            <EqualColumns minColumnWidth={MIN_FIGURE_WIDTH}>
                <Figure value={row.sessions} label={t('today.weekSessions')} />
                <Figure value={row.attended} label={t('today.attended')} />
                <Figure value={formatPercent(row.noShowRate)} label={t('reports.noShowRate')} />
            </EqualColumns>
            <Column gap={4}>
                <AppText variant="bodySmall" color="muted">
                    {row.utilization === null
                        ? t('reports.noHours')
                        : t('reports.utilization', hours)}
                </AppText>
                <Meter ratio={row.utilization ?? 0} />
            </Column>
        </Card>
    );
};

const ProviderReport = ({ range, header }) => {
    const { t } = useTranslation();
    const reportQuery = useProviderReport(range);

    return (
        <QueryList
            query={reportQuery}
            renderItem={row => <ProviderReportCard row={row} />}
            header={header}
            empty={{
                icon: 'chart-box-outline',
                title: t('book.noProviders'),
                message: t('admin.addProviderHint'),
            }}
        />
    );
};

export default ProviderReport;
