import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { dismissToast, useFeedbackStore } from '../../src/store/feedbackStore';
import { CONTROL_RADIUS, TAB_BAR_HEIGHT } from '../../src/theme';

const TOAST_DURATION_MS = 4000;

const ToastHost = () => {
    const toast = useFeedbackStore(state => state.toast);
    useAnnouncement(toast?.message);

    useEffect(() => {
        if (toast) {
            // The keyboard would cover the toast.
            Keyboard.dismiss();
        }
    }, [toast]);

    return (
        toast && (
            <Snackbar
                key={toast.id}
                visible
                role="status"
                duration={TOAST_DURATION_MS}
                onDismiss={dismissToast}
                pointerEvents="none"
                wrapperStyle={styles.wrapper}
                style={styles.toast}>
                {toast.message}
            </Snackbar>
        )
    );
};

const styles = StyleSheet.create({
    wrapper: { bottom: TAB_BAR_HEIGHT },
    toast: { borderRadius: CONTROL_RADIUS, margin: 16 },
});

export default ToastHost;
