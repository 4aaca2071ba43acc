import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../src/theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';

const Skeleton = ({ rowCount = 4 }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);

    return (
        <Column accessible role="progressbar" aria-label={t('common.loading')}>
            {Array.from({ length: rowCount }, (_, index) => (
                <Card key={index}>
                    <Row>
                        <View style={[styles.shape, styles.circle]} />
                        <Column gap={8} fill>
                            <View style={[styles.shape, styles.title]} />
                            <View style={[styles.shape, styles.subtitle]} />
                        </Column>
                    </Row>
                </Card>
            ))}
        </Column>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        shape: { backgroundColor: colors.mutedTint, borderRadius: 24 },
        circle: { height: 48, width: 48 },
        title: { height: 16, width: '60%' },
        subtitle: { height: 12, width: '40%' },
    });

export default Skeleton;
