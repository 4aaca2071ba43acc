import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import AppText from './AppText';
import Card from './Card';
import IconAction from './IconAction';
import Row from './Row';

const Stepper = ({ value, minValue, maxValue, onChange }) => {
    const { t } = useTranslation();
    useAnnouncement(String(value));

    return (
        <Card isFlush>
            <Row justify="space-between" style={styles.row}>
                <IconAction
                    icon="minus"
                    color="primary"
                    label={t('common.decrease')}
                    disabled={value <= minValue}
                    onPress={() => onChange(value - 1)}
                />
                <AppText variant="titleLarge">{value}</AppText>
                <IconAction
                    icon="plus"
                    color="primary"
                    label={t('common.increase')}
                    disabled={value >= maxValue}
                    onPress={() => onChange(value + 1)}
                />
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({ row: { padding: 4 } });

export default Stepper;
