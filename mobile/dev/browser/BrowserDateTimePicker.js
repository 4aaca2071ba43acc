import { useRef } from 'react';
import { Dialog, Portal } from 'react-native-paper';
import AppButton from '../../components/ui/AppButton';
import Column from '../../components/ui/Column';

const INPUT_STYLE = { colorScheme: 'light dark', font: '18px Inter-Regular', padding: 12 };

/** @type {import('../../src/services/dateTimePicker').DateTimePicker} */
const BrowserDateTimePicker = ({
    mode,
    isVisible,
    value,
    minDate,
    maxDate,
    onConfirm,
    onCancel,
}) => {
    const inputRef = useRef(null);
    if (!isVisible) {
        return null;
    }
    const limits = mode === 'date' && { min: minDate, max: maxDate };
    const confirmValue = () =>
        inputRef.current.reportValidity() && onConfirm(inputRef.current.value);

    return (
        <Portal>
            <Dialog visible onDismiss={onCancel}>
                <Dialog.Content>
                    <Column>
                        <input
                            ref={inputRef}
                            required
                            aria-label="Picker value"
                            type={mode}
                            defaultValue={value}
                            style={INPUT_STYLE}
                            {...limits}
                        />
                        <AppButton label="OK" onPress={confirmValue} />
                    </Column>
                </Dialog.Content>
            </Dialog>
        </Portal>
    );
};

export default BrowserDateTimePicker;
