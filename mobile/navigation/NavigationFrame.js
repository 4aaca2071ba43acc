import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import DialogHost from '../components/app/DialogHost';
import PushIntegration from '../components/app/PushIntegration';
import ToastHost from '../components/app/ToastHost';
import Column from '../components/ui/Column';
import DoubleTapGuard from '../components/ui/DoubleTapGuard';
import { useAnnouncement } from '../src/hooks/useAnnouncement';
import { useServices } from '../src/services';
import { useIsOffline } from '../src/store/connectionStore';
import { useFeedbackStore } from '../src/store/feedbackStore';

/** A navigator with the toast and the dialog drawn over it. */
const NavigationFrame = ({ isSignedIn = false, children }) => {
    const { t } = useTranslation();
    useAnnouncement(useIsOffline() && t('common.offline'));
    const theme = useTheme();
    const { pushService } = useServices();
    const [isReady, setIsReady] = useState(false);
    const isDialogOpen = useFeedbackStore(state => state.dialog !== null);
    const feedbackCount = useFeedbackStore(state => state.feedbackCount);

    return (
        <NavigationContainer
            theme={theme.navigation}
            onReady={() => setIsReady(true)}
            documentTitle={{ enabled: false }}>
            <Column fill importantForAccessibility={isDialogOpen ? 'no-hide-descendants' : 'auto'}>
                {children}
            </Column>
            {isReady && isSignedIn && pushService && <PushIntegration />}
            <ToastHost />
            <DialogHost />
            {feedbackCount > 0 && <DoubleTapGuard key={feedbackCount} />}
        </NavigationContainer>
    );
};

export default NavigationFrame;
