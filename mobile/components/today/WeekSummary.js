import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../src/theme';
import { formatDate } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import EqualColumns from '../ui/EqualColumns';
import Figure, { MIN_FIGURE_WIDTH } from '../ui/Figure';
import Row from '../ui/Row';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;

const DayBar = ({ day, maxSessions, isToday }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const color = isToday ? 'primary' : 'muted';
    const height = Math.max(MIN_BAR_HEIGHT, (day.sessions / maxSessions) * MAX_BAR_HEIGHT);

    return (
        <Column
            gap={4}
            fill
            accessible
            role="img"
            aria-label={t('today.daySessions', {
                day: formatDate(day.date, 'dddd'),
                count: day.sessions,
            })}>
            <AppText variant="labelSmall" color={color} align="center" isSingleLine>
                {day.sessions}
            </AppText>
            <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
            <AppText variant="labelSmall" color={color} align="center" isSingleLine>
                {formatDate(day.date, 'dd')}
            </AppText>
        </Column>
    );
};

const WeekSummary = ({ dashboard: { date, week, days } }) => {
    const { t } = useTranslation();
    const maxSessions = Math.max(1, ...days.map(day => day.sessions));

    return (
        <Card>
            <AppText variant="titleMedium" role="heading" aria-level={2}>
                {t('today.thisWeek')}
            </AppText>
            <EqualColumns minColumnWidth={MIN_FIGURE_WIDTH}>
                <Figure value={week.sessions} label={t('today.weekSessions')} />
                <Figure value={week.attended} label={t('today.attended')} color="success" />
                <Figure
                    value={week.noShows}
                    label={t('today.noShows')}
                    color={week.noShows > 0 ? 'error' : 'text'}
                />
            </EqualColumns>
            <Row gap={8} align="flex-end">
                {days.map(day => (
                    <DayBar
                        key={day.date}
                        day={day}
                        maxSessions={maxSessions}
                        isToday={day.date === date}
                    />
                ))}
            </Row>
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        bar: { backgroundColor: colors.primaryTint, borderRadius: 6 },
        todayBar: { backgroundColor: colors.primary },
    });

export default WeekSummary;
