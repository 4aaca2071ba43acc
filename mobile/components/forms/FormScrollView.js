import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../../src/theme';
import Column from '../ui/Column';

// Keeps the focused field's error and the next control visible above the keyboard.
const KEYBOARD_CLEARANCE = 96;

/** Provides `form` to the fields inside it, and scrolls the focused one clear of the keyboard. */
const FormScrollView = ({ form, children }) => {
    const insets = useSafeAreaInsets();

    return (
        <FormProvider {...form}>
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled">
                <Column gap={16} style={[styles.content, { marginBottom: insets.bottom }]}>
                    {children}
                </Column>
            </KeyboardAwareScrollView>
        </FormProvider>
    );
};

const styles = StyleSheet.create({ content: { padding: PAGE_PADDING } });

export default FormScrollView;
