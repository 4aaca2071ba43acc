import { screen } from '@testing-library/react-native';
import { createApiError, neverRespond } from './support/fakeBackend';
import { fillField, tapButton } from './support/inputSteps';
import { MEMBER, SETTINGS, STAFF } from './support/records';
import { renderApp } from './support/renderApp';

const submitSignIn = async () => {
    await fillField('E-mail', ' Mia@Example.com ');
    await fillField('Password', 'swing clean press');
    await tapButton('Sign in');
};

const createSignInResponses = user => ({
    'POST /auth/sign-in': {
        accessToken: 'access',
        refreshToken: 'refresh',
        user,
        settings: SETTINGS,
    },
    'GET /users/me': user,
});

const listTabNames = async () =>
    (await screen.findAllByLabelText(/, tab, /)).map(
        tab => tab.props.accessibilityLabel.split(',')[0],
    );

test.each([
    [MEMBER, ['Home', 'Book', 'Sessions', 'Profile']],
    [STAFF, ['Today', 'Bookings', 'Clients', 'Profile']],
])('sign-in opens the tabs of the role (%#)', async (user, expectedTabNames) => {
    await renderApp(null, createSignInResponses(user));

    await submitSignIn();

    expect(await listTabNames()).toEqual(expectedTabNames);
});

test('sign-in saves the tokens in the credential store', async () => {
    const { services } = await renderApp(null, createSignInResponses(MEMBER));

    await submitSignIn();

    expect(await services.credentialStore.load()).toEqual({
        accessToken: 'access',
        refreshToken: 'refresh',
        userId: MEMBER.id,
        role: 'member',
    });
});

test.each([
    ['NO_PROFILE', 'Account not set up, contact reception'],
    ['BAD_CREDENTIALS', 'That e-mail and password don’t match.'],
    ['TOO_MANY_REQUESTS', 'Too many tries. Please wait a while and try again.'],
])('%s shows its message', async (code, expectedMessage) => {
    await renderApp(null, { 'POST /auth/sign-in': createApiError(code) });

    await submitSignIn();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a malformed e-mail shows a field error and sends no request', async () => {
    const { backend } = await renderApp(null);

    await fillField('E-mail', 'mia');
    await tapButton('Sign in');

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(backend.getRequests('POST /auth/sign-in')).toEqual([]);
});

test('the first screen does not wait for the profile or the settings', async () => {
    await renderApp(null, {
        ...createSignInResponses(MEMBER),
        'GET /users/me': neverRespond,
        'GET /settings': neverRespond,
    });

    await submitSignIn();

    expect(await screen.findByText('Annual')).toBeOnTheScreen();
});
