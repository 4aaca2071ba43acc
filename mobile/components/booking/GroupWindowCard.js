import { getRemainingCapacity } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { joinDetails } from '../../src/utils/formatting';
import Card from '../ui/Card';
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

const GroupWindowCard = ({ groupWindow, disabled = false, onPress }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();

    return (
        <Card disabled={disabled} onPress={onPress}>
            <ItemSummary
                title={groupWindow.title}
                subtitle={joinDetails(
                    gymTime.formatTimeRange(groupWindow),
                    groupWindow.provider?.name,
                )}
                isMuted={disabled}
                trailing={<Pill {...getAvailabilityPill(groupWindow, t)} />}
            />
            <Meter
                ratio={groupWindow.bookedCount / groupWindow.capacity}
                tone={disabled ? 'muted' : 'primary'}
            />
        </Card>
    );
};

export default GroupWindowCard;
