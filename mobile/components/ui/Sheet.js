import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING, useThemedStyles } from '../../src/theme';
import AppText from './AppText';
import Column from './Column';
import DoubleTapGuard from './DoubleTapGuard';
import IconAction from './IconAction';
import Row from './Row';

// The library's own background and handle announce themselves as sliders.
const SheetBackground = ({ style }) => (
    <View style={[style, useThemedStyles(createStyles).background]} />
);

const SheetHandle = () => <View style={useThemedStyles(createStyles).handle} />;

const SheetBackdrop = props => {
    const { t } = useTranslation();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessibilityLabel={t('common.dismiss')}
            accessibilityHint={null}
        />
    );
};

/** Opens on mount. The Modal confines screen-reader focus and handles Android's back button. */
const Sheet = ({ title, onClose, children }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}>
            <GestureHandlerRootView>
                <BottomSheet
                    enablePanDownToClose
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    topInset={insets.top}
                    backdropComponent={SheetBackdrop}
                    backgroundComponent={SheetBackground}
                    handleComponent={SheetHandle}
                    onClose={onClose}>
                    <BottomSheetScrollView>
                        <Column
                            gap={16}
                            style={[
                                styles.content,
                                { paddingBottom: insets.bottom + PAGE_PADDING },
                            ]}>
                            <Row>
                                <AppText variant="titleLarge" role="heading" style={styles.title}>
                                    {title}
                                </AppText>
                                <IconAction
                                    icon="close"
                                    label={t('common.close')}
                                    onPress={onClose}
                                />
                            </Row>
                            {children}
                        </Column>
                    </BottomSheetScrollView>
                </BottomSheet>
                <DoubleTapGuard key={title} />
            </GestureHandlerRootView>
        </Modal>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        background: {
            backgroundColor: colors.card,
            borderTopLeftRadius: 24,
            borderTopRightRadius: 24,
        },
        handle: {
            alignSelf: 'center',
            backgroundColor: colors.hairline,
            borderRadius: 2,
            height: 4,
            marginVertical: 8,
            width: 40,
        },
        content: { paddingHorizontal: PAGE_PADDING },
        title: { flex: 1 },
    });

export default Sheet;
