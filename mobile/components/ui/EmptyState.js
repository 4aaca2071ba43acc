import { StyleSheet } from 'react-native';
import AppButton from './AppButton';
import AppText from './AppText';
import Column from './Column';
import IconBadge from './IconBadge';

/** @param {{action?: {label: string, onPress: Function}}} props */
const EmptyState = ({ icon, tone, title, message, action }) => (
    <Column align="center" gap={16} style={styles.container}>
        <IconBadge icon={icon} tone={tone} size={64} />
        <Column gap={4}>
            <AppText variant="titleMedium" align="center">
                {title}
            </AppText>
            <AppText color="muted" align="center">
                {message}
            </AppText>
        </Column>
        {action && <AppButton variant="tonal" {...action} />}
    </Column>
);

const styles = StyleSheet.create({ container: { paddingHorizontal: 16, paddingVertical: 32 } });

export default EmptyState;
