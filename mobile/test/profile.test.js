import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApiError } from './support/fakeBackend';
import { fillField, tap, tapButton, tapTab } from './support/inputSteps';
import { openMember } from './support/navigationSteps';
import { MEMBER, STAFF } from './support/records';
import { renderApp } from './support/renderApp';

const editName = async responses => {
    await renderApp(MEMBER, responses);
    await tapTab('Profile');
    await tapButton('Edit details');
    await fillField('Full name', 'Mia Renamed');
};

test('a failed save shows the failure and keeps what was typed', async () => {
    await editName({ 'PUT /users/me': createApiError('INTERNAL') });

    await tapButton('Save');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mia Renamed');
});

test("the server's field error appears in the user's words", async () => {
    const fields = { name: { type: 'string.max', message: '"name" is too long', limit: 5 } };
    await editName({ 'PUT /users/me': createApiError('INVALID_INPUT', { fields }) });

    await tapButton('Save');

    expect(await screen.findByText('Use at most 5 characters.')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
    await editName();

    await tapButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
    ['07700900123', '07700 900123'],
    ['+14155550134', '+1 415 555 0134'],
])('the phone field formats %s as %s', async (typedText, expectedText) => {
    await editName();

    await fillField('Phone', typedText);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue(expectedText);
});

test('a denied photo permission is explained, with a link to Settings', async () => {
    const { services } = await renderApp(MEMBER);
    services.photoPicker.pickPhotos.mockResolvedValue({
        photos: [],
        errorCode: 'permissionDenied',
    });
    await tapTab('Profile');

    await tapButton('Add a photo');
    await tapButton('Take a photo');
    await screen.findByText(/only for the photo that you choose/);
    await tapButton('Open Settings');

    expect(services.photoPicker.openSettings).toHaveBeenCalledTimes(1);
});

test('the card shows the status, the dates and the member number', async () => {
    await renderApp(MEMBER);

    expect(await screen.findByRole('button', { name: /Annual/ })).toHaveTextContent(
        /Active.*1 Jan 2027.*31 Dec 2027.*100001/,
    );
});

test('onboarding requires the name, the date of birth and the phone', async () => {
    await renderApp({ ...MEMBER, onboarded: false, dob: null, phone: null });
    await fillField('Full name', '');

    await tapButton('Continue');

    expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

test('a password change sends the current and the new password', async () => {
    const { backend } = await renderApp(MEMBER, { 'POST /users/me/password': {} });
    await tapTab('Profile');
    await tapButton('Change password');
    await fillField('Current password', 'swing clean press');
    await fillField('New password', 'snatch and jerk');

    await tapButton('Save');

    expect(backend.getRequests('POST /users/me/password')[0].body).toEqual({
        currentPassword: 'swing clean press',
        password: 'snatch and jerk',
    });
});

test("an employee can call a member from the member's details", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openMember(STAFF);

    await tap('link', /7700/);

    expect(openUrl).toHaveBeenCalledWith('tel:+447700900100');
});
