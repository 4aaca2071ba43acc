import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { formatDate, formatSignedNumber, joinDetails } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ItemSummary from '../ui/ItemSummary';
import Pill from '../ui/Pill';

const LedgerEntryCard = ({ entry }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const sessionText =
        entry.sessionStart &&
        joinDetails(entry.sessionTitle, gymTime.formatDateTime(entry.sessionStart));
    const expiryText =
        entry.validUntil && t('credits.expires', { date: formatDate(entry.validUntil) });

    return (
        <Card>
            <ItemSummary
                title={t(`credits.entry.${entry.kind}`)}
                subtitle={joinDetails(entry.reason, sessionText, expiryText)}
                trailing={
                    entry.delta !== 0 && (
                        <Pill
                            label={formatSignedNumber(entry.delta)}
                            tone={entry.delta > 0 ? 'success' : 'muted'}
                        />
                    )
                }>
                <AppText variant="bodySmall" color="muted">
                    {t('credits.recordedOn', { date: formatDate(gymTime.toDate(entry.createdAt)) })}
                </AppText>
            </ItemSummary>
        </Card>
    );
};

export default LedgerEntryCard;
