import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { CARD_RADIUS, CONTROL_RADIUS, MIN_TOUCH_SIZE, useThemedStyles } from '../../src/theme';
import AppText from './AppText';

const SegmentedTabs = ({ values, selectedValue, getLabel, onSelect }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <View role="tablist" style={styles.track}>
            {values.map(value => {
                const isSelected = value === selectedValue;
                return (
                    <TouchableRipple
                        key={value}
                        borderless
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => !isSelected && onSelect(value)}
                        style={[styles.tab, isSelected && styles.selectedTab]}>
                        <AppText
                            variant="labelMedium"
                            color={isSelected ? 'onPrimary' : 'muted'}
                            align="center"
                            isSingleLine>
                            {getLabel(value)}
                        </AppText>
                    </TouchableRipple>
                );
            })}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        track: {
            backgroundColor: colors.mutedTint,
            borderRadius: CARD_RADIUS,
            flexDirection: 'row',
            padding: 2,
        },
        tab: {
            borderRadius: CONTROL_RADIUS,
            flexGrow: 1,
            flexShrink: 1,
            justifyContent: 'center',
            minHeight: MIN_TOUCH_SIZE,
            minWidth: 64,
            paddingHorizontal: 4,
        },
        selectedTab: { backgroundColor: colors.primary },
    });

export default SegmentedTabs;
