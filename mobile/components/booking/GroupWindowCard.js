import { getRemainingCapacity } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useGym } from '../../src/hooks/useGym';
import { joinDetails } from '../../src/utils/formatting';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ItemSummary from '../ui/ItemSummary';
import Meter from '../ui/Meter';
import Pill from '../ui/Pill';

const getAvailabilityPill = (groupWindow, t) => {
    const remainingCapacity = getRemainingCapacity(groupWindow);
    if (groupWindow.suspended) {
        return { tone: 'warning', label: t('book.suspended') };
    }
    return remainingCapacity > 0
        ? { tone: 'success', label: t('book.placesLeft', { count: remainingCapacity }) }
        : { tone: 'muted', label: t('book.full') };
};

const GroupWindowCard = ({ groupWindow, isBooked = false, disabled = false, footer, onPress }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();

    return (
        <Card isFlush>
            <TouchableRipple role="button" disabled={disabled} onPress={onPress}>
                <Column style={styles.summary}>
                    <ItemSummary
                        title={groupWindow.title}
                        subtitle={joinDetails(
                            gymTime.formatTimeRange(groupWindow),
                            groupWindow.provider?.name,
                        )}
                        isMuted={disabled}
                        trailing={
                            isBooked ? (
                                <Pill tone="primary" label={t('book.alreadyBooked')} />
                            ) : (
                                <Pill {...getAvailabilityPill(groupWindow, t)} />
                            )
                        }
                    />
                    <Meter
                        ratio={groupWindow.bookedCount / groupWindow.capacity}
                        tone={disabled ? 'fieldBorder' : 'primary'}
                    />
                </Column>
            </TouchableRipple>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Card>
    );
};

const styles = StyleSheet.create({
    summary: { padding: 16 },
    footer: { paddingBottom: 12, paddingHorizontal: 16 },
});

export default GroupWindowCard;
