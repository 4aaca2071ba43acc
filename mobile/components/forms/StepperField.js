import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSignedNumber } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import FieldFrame from './FieldFrame';

/** A signed integer. Buttons rather than a keypad, because iOS's numeric keypad has no minus key. */
const StepperField = ({ name, label, minValue }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ name });
    const { value, onChange } = field;

    return (
        <FieldFrame label={label} error={fieldState.error}>
            <Card isFlush>
                <Row justify="space-between" style={styles.row}>
                    <IconAction
                        icon="minus"
                        color="primary"
                        label={t('common.decrease')}
                        disabled={value <= minValue}
                        onPress={() => onChange(value - 1)}
                    />
                    <AppText variant="titleLarge" aria-live="polite">
                        {value === 0 ? value : formatSignedNumber(value)}
                    </AppText>
                    <IconAction
                        icon="plus"
                        color="primary"
                        label={t('common.increase')}
                        onPress={() => onChange(value + 1)}
                    />
                </Row>
            </Card>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({ row: { padding: 4 } });

export default StepperField;
