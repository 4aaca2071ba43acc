import { hasStarted } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSlots } from '../../src/hooks/providers';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import { useIsOffline } from '../../src/store/connectionStore';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import QueryList from '../ui/QueryList';
import Row from '../ui/Row';

const DAY_PERIODS = [
    { id: 'morning', startTime: '00:00', endTime: '12:00' },
    { id: 'afternoon', startTime: '12:00', endTime: '17:00' },
    { id: 'evening', startTime: '17:00', endTime: '24:00' },
];

const groupByPeriod = (slots, gymTime) =>
    DAY_PERIODS.map(({ id, startTime, endTime }) => ({
        id,
        slots: slots.filter(slot => {
            const time = gymTime.formatTime(slot.start);
            return startTime <= time && time < endTime;
        }),
    })).filter(period => period.slots.length > 0);

const SlotList = ({ provider, date, isDateKnown, preloadedSessions, header, onSelect }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const isOffline = useIsOffline();
    const slotsQuery = useSlots({ providerId: provider.id, date }, preloadedSessions);
    const now = useNow();
    const slots = slotsQuery.data?.filter(slot => !hasStarted(slot, now)) ?? [];

    const renderPeriod = period => (
        <Card>
            <AppText variant="labelMedium" color="muted">
                {t(`book.period.${period.id}`)}
            </AppText>
            <Row gap={8} wrap>
                {period.slots.map(slot => (
                    <AppButton
                        key={slot.start}
                        variant="tonal"
                        isCompact
                        label={gymTime.formatTime(slot.start)}
                        disabled={isOffline}
                        onPress={() => onSelect({ ...slot, provider })}
                        style={styles.slot}
                    />
                ))}
            </Row>
        </Card>
    );

    const emptyState = {
        icon: 'calendar-blank-outline',
        title: t('book.noSlots'),
        message: t('book.pickAnotherDay'),
    };

    return (
        <QueryList
            query={slotsQuery}
            items={groupByPeriod(slots, gymTime)}
            renderItem={renderPeriod}
            header={header}
            empty={isDateKnown ? emptyState : undefined}
        />
    );
};

const styles = StyleSheet.create({ slot: { minWidth: '31%' } });

export default SlotList;
