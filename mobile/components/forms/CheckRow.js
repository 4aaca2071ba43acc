import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../src/theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

const CheckRow = ({ label, hint, isChecked, disabled = false, onChange }) => (
    <TouchableRipple
        borderless
        role="checkbox"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={isChecked}
        disabled={disabled}
        onPress={() => onChange(!isChecked)}
        style={styles.row}>
        <Row>
            <Icon
                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={26}
                color={isChecked && !disabled ? 'primary' : 'muted'}
            />
            <Column gap={0} fill>
                <AppText variant="titleSmall">{label}</AppText>
                {hint ? (
                    <AppText variant="bodySmall" color="muted">
                        {hint}
                    </AppText>
                ) : null}
            </Column>
        </Row>
    </TouchableRipple>
);

const styles = StyleSheet.create({
    row: { borderRadius: 4, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});

export default CheckRow;
