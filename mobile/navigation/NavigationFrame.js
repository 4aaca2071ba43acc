import { NavigationContainer } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';
import DialogHost from '../components/app/DialogHost';
import ToastHost from '../components/app/ToastHost';
import Column from '../components/ui/Column';
import { useFeedbackStore } from '../src/store/feedbackStore';

/** A navigator with the toast and the dialog drawn over it. */
const NavigationFrame = ({ children }) => {
    const theme = useTheme();
    const isDialogOpen = useFeedbackStore(state => state.dialog !== null);

    return (
        <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
            <Column fill importantForAccessibility={isDialogOpen ? 'no-hide-descendants' : 'auto'}>
                {children}
            </Column>
            <ToastHost />
            <DialogHost />
        </NavigationContainer>
    );
};

export default NavigationFrame;
