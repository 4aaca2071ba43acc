import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING, useThemedStyles } from '../../src/theme';
import AppText from './AppText';
import IconAction from './IconAction';
import Row from './Row';

const FullScreenModal = ({ title, onClose, children }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();

    return (
        <Modal
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}>
            <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
                <Row style={styles.header}>
                    <AppText variant="titleLarge" role="heading" style={styles.title}>
                        {title}
                    </AppText>
                    <IconAction icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
                {children}
            </View>
        </Modal>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        page: { backgroundColor: colors.page, flex: 1 },
        header: { minHeight: 56, paddingLeft: PAGE_PADDING, paddingRight: 4 },
        title: { flex: 1 },
    });

export default FullScreenModal;
