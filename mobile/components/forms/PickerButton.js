import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { CONTROL_RADIUS, useThemedStyles } from '../../src/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** Looks like a text field, and opens a picker. */
const PickerButton = ({ label, text, icon, isInvalid, onPress }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const displayedText = text || t('common.choose');

    const openPicker = () => {
        Keyboard.dismiss();
        onPress();
    };

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={`${label}: ${displayedText}`}
            onPress={openPicker}
            style={[styles.field, isInvalid && styles.invalidField]}>
            <Row gap={4} justify="space-between">
                <AppText variant="bodyLarge" color={text ? 'text' : 'muted'} style={styles.text}>
                    {displayedText}
                </AppText>
                <Icon name={icon} />
            </Row>
        </TouchableRipple>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        field: {
            backgroundColor: colors.card,
            borderColor: colors.fieldBorder,
            borderRadius: CONTROL_RADIUS,
            borderWidth: 1,
            justifyContent: 'center',
            minHeight: 52,
            paddingLeft: 15,
            paddingRight: 12,
            paddingVertical: 12,
        },
        invalidField: { borderColor: colors.error, borderWidth: 2 },
        text: { flexShrink: 1 },
    });

export default PickerButton;
