import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { closeDialog, useFeedbackStore } from '../../src/store/feedbackStore';
import { useThemedStyles } from '../../src/theme';
import AffectedBookingList from '../staff/AffectedBookingList';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Column from '../ui/Column';

const MAX_HEIGHT_RATIO = 0.8;

const DialogHost = () => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const dialog = useFeedbackStore(state => state.dialog);
    // Not a percentage: on iOS, Paper applies it inside a view that is sized by its content.
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

    useEffect(() => {
        if (dialog) {
            Keyboard.dismiss();
        }
    }, [dialog]);

    if (!dialog) {
        return null;
    }
    return (
        <Dialog visible onDismiss={() => closeDialog()} style={[styles.dialog, { maxHeight }]}>
            <Column role="alertdialog" aria-label={dialog.title} style={styles.content}>
                <AppText variant="titleLarge" role="heading">
                    {dialog.title}
                </AppText>
                <ScrollView contentContainerStyle={styles.body}>
                    {dialog.message ? <AppText color="muted">{dialog.message}</AppText> : null}
                    {dialog.affected && <AffectedBookingList {...dialog.affected} />}
                </ScrollView>
                <Column gap={8}>
                    {dialog.actions.map(({ label, value, isDestructive }) => (
                        <AppButton
                            key={label}
                            variant="tonal"
                            label={label}
                            isDestructive={isDestructive}
                            onPress={() => closeDialog(value)}
                        />
                    ))}
                    <AppButton
                        variant="text"
                        label={dialog.dismissLabel ?? t('common.notNow')}
                        onPress={closeDialog}
                    />
                </Column>
            </Column>
        </Dialog>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        dialog: { borderColor: colors.hairline, borderRadius: 24, borderWidth: 1 },
        content: { flexShrink: 1, paddingBottom: 12, paddingHorizontal: 20 },
        body: { gap: 12, paddingBottom: 4 },
    });

export default DialogHost;
