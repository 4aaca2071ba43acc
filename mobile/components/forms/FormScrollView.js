import { createContext, useCallback, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../../src/theme';
import Column from '../ui/Column';

// Keeps the focused field's error and the next control visible above the keyboard.
const KEYBOARD_CLEARANCE = 96;

/** Holds a function that scrolls the form to one of its views. */
export const FormScrollContext = createContext(null);

/** Provides `form` to the fields inside it, and scrolls the focused one clear of the keyboard. */
const FormScrollView = ({ form, children }) => {
    const insets = useSafeAreaInsets();
    const scrollViewRef = useRef(null);
    const contentRef = useRef(null);

    const scrollToView = useCallback(
        view =>
            view.measureLayout(contentRef.current, (left, top) =>
                scrollViewRef.current?.scrollTo({ y: top - PAGE_PADDING }),
            ),
        [],
    );

    return (
        <FormProvider {...form}>
            <KeyboardAwareScrollView
                ref={scrollViewRef}
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled">
                <Column
                    ref={contentRef}
                    gap={16}
                    style={[styles.content, { marginBottom: insets.bottom }]}>
                    <FormScrollContext value={scrollToView}>{children}</FormScrollContext>
                </Column>
            </KeyboardAwareScrollView>
        </FormProvider>
    );
};

const styles = StyleSheet.create({ content: { padding: PAGE_PADDING } });

export default FormScrollView;
