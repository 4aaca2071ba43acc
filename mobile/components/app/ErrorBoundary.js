import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_PADDING, useThemedStyles } from '../../src/theme';
import EmptyState from '../ui/EmptyState';

const CrashScreen = ({ onRestart }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.screen}>
            <EmptyState
                icon="alert-circle-outline"
                tone="error"
                title={t('common.crashTitle')}
                message={t('common.crashMessage')}
                action={{ label: t('common.restart'), onPress: onRestart }}
            />
        </View>
    );
};

/** Reports a rendering error, and offers to mount its children again from their first screen. */
class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        return this.state.hasError ? (
            <CrashScreen onRestart={() => this.setState({ hasError: false })} />
        ) : (
            this.props.children
        );
    }
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: {
            backgroundColor: colors.page,
            flex: 1,
            justifyContent: 'center',
            padding: PAGE_PADDING,
        },
    });

export default ErrorBoundary;
