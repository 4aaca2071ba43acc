import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import DeviceDateTimePicker from '../../src/services/device/DeviceDateTimePicker';

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const tap = async (role, name) => {
    const element = await screen.findByRole(role, { name });
    // The handler's promise is not awaited, because it can be waiting for a dialog.
    await act(async () => {
        fireEvent.press(element);
    });
    await advanceTime(0);
};

export const tapButton = name => tap('button', name);

export const tapTab = name => tap(/^(tab|button)$/, new RegExp(`^${name}($|, tab)`));

export const fillField = async (label, text) =>
    fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Confirms a `YYYY-MM-DD` or `HH:mm` value in the picker that the button opens. */
export const pickValue = async (buttonLabel, value) => {
    await tapButton(new RegExp(`^${buttonLabel}($|: )`));
    const picker = screen
        .UNSAFE_getAllByType(DeviceDateTimePicker)
        .find(({ props }) => props.isVisible);
    await act(async () => picker.props.onConfirm(value));
    await advanceTime(0);
};
