import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';

/** @param {{items: ({icon: string, label: string, onPress: Function} | false)[]}} props */
const MenuCard = ({ items }) => (
    <Card isFlush>
        {items.filter(Boolean).map(({ icon, label, onPress }, index) => (
            <Fragment key={label}>
                {index > 0 && <Divider />}
                <TouchableRipple role="button" onPress={() => onPress()}>
                    <Row style={styles.row}>
                        <Icon name={icon} size={22} color="primary" />
                        <AppText variant="titleSmall" style={styles.label}>
                            {label}
                        </AppText>
                        <Icon name="chevron-right" />
                    </Row>
                </TouchableRipple>
            </Fragment>
        ))}
    </Card>
);

const styles = StyleSheet.create({
    row: { padding: 16 },
    label: { flex: 1 },
});

export default MenuCard;
