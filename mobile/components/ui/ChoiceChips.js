import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE, useThemedStyles } from '../../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** @param {{options: {value: unknown, label: string}[]}} props */
const ChoiceChips = ({ label, options, selectedValue, onSelect, wrap = true }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <Row gap={8} wrap={wrap} role="radiogroup" aria-label={label}>
            {options.map(option => {
                const isSelected = option.value === selectedValue;
                return (
                    <TouchableRipple
                        key={String(option.value)}
                        borderless
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(option.value)}
                        style={[styles.chip, isSelected && styles.selectedChip]}>
                        <Row gap={4}>
                            {isSelected && <Icon name="check" size={16} color="primary" />}
                            <AppText variant="labelMedium" color={isSelected ? 'primary' : 'text'}>
                                {option.label}
                            </AppText>
                        </Row>
                    </TouchableRipple>
                );
            })}
        </Row>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        chip: {
            backgroundColor: colors.card,
            borderColor: colors.hairline,
            borderRadius: MIN_TOUCH_SIZE / 2,
            borderWidth: 1,
            justifyContent: 'center',
            minHeight: MIN_TOUCH_SIZE,
            paddingHorizontal: 14,
        },
        selectedChip: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
    });

export default ChoiceChips;
