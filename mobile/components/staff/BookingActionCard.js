import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useThemedStyles } from '../../src/theme';
import Card from '../ui/Card';
import StaffBookingActions from './StaffBookingActions';

/** A tappable summary above the actions that the booking allows. */
const BookingActionCard = ({ booking, onPress, children }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <Card isFlush>
            <TouchableRipple role="button" onPress={onPress} style={styles.summary}>
                {children}
            </TouchableRipple>
            <StaffBookingActions booking={booking} style={styles.actions} />
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        summary: { paddingHorizontal: 16, paddingVertical: 12 },
        actions: { borderTopColor: colors.hairline, borderTopWidth: 1, padding: 8 },
    });

export default BookingActionCard;
