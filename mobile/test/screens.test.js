import { screen } from '@testing-library/react-native';
import { MEMBER_SCREENS, ONBOARDING_SCREENS } from '../navigation/memberRoutes';
import { SIGNED_OUT_SCREENS } from '../navigation/sharedRoutes';
import { STAFF_SCREENS } from '../navigation/staffRoutes';
import { MEMBER } from './support/records';
import { fillField, renderApp, tapButton, tapTab } from './support/renderApp';

const openTab = name => () => tapTab(name);
const enterEmail = () => fillField('E-mail', 'mia@example.com');
const enterNewEmail = async () => {
    await fillField('New e-mail', 'new@example.com');
    await fillField('Current password', 'swing clean press');
};
const NEW_MEMBER = { ...MEMBER, onboarded: false };

/** Screen name, user, steps (a button's name or a function), and text that only the screen shows. */
const SCREEN_CASES = [
    ['SignIn', null, [], 'Your gym, booked in a few taps.'],
    ['RequestCode', null, ['First time here?'], /code to choose your password/],
    ['SetPassword', null, [enterEmail, 'Forgot password?', 'Send code'], '8-digit code'],
    ['OnboardingDetails', NEW_MEMBER, [], 'Step 1 of 3'],
    ['OnboardingPhoto', NEW_MEMBER, ['Continue'], 'Step 2 of 3'],
    ['OnboardingDeclaration', NEW_MEMBER, ['Continue', 'Skip for now'], 'I am fit to train.'],
    ['Home', MEMBER, [], 'Next expiry 30 Jun 2027'],
    ['MembershipCard', MEMBER, [/Annual/], /scanner at the desk/],
    ['Credits', MEMBER, [/4 credits/], '4 of 10 left'],
    ['BatchHistory', MEMBER, [/4 credits/, /4 of 10 left/], 'Credits added'],
    ['EditProfile', MEMBER, [openTab('Profile'), 'Edit details'], 'Date of birth'],
    ['ChangePassword', MEMBER, [openTab('Profile'), 'Change password'], 'New password'],
    ['ChangeEmail', MEMBER, [openTab('Profile'), 'Change e-mail'], 'New e-mail'],
    [
        'ConfirmEmail',
        MEMBER,
        [openTab('Profile'), 'Change e-mail', enterNewEmail, 'Send code'],
        '8-digit code',
    ],
    ['Book', MEMBER, [openTab('Book')], 'Trainer · Strength'],
    ['ChooseTime', MEMBER, [openTab('Book'), /Group windows/], '7 places left'],
    ['Sessions', MEMBER, [openTab('Sessions')], 'Upcoming'],
    ['Booking', MEMBER, [openTab('Sessions'), /Tentative/], 'Wednesday 3 March 2027'],
    ['Profile', MEMBER, [openTab('Profile')], 'Sign out'],
];

test.each(SCREEN_CASES)('%s renders', async (screenName, user, steps, expectedText) => {
    await renderApp(user, { 'POST /auth/forgot': {}, 'POST /users/me/email': {} });
    for (const step of steps) {
        await (typeof step === 'function' ? step() : tapButton(step));
    }

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('every registered screen has a case', () => {
    const screenNames = Object.keys({
        ...SIGNED_OUT_SCREENS,
        ...ONBOARDING_SCREENS,
        ...MEMBER_SCREENS,
        ...STAFF_SCREENS,
    });

    expect(SCREEN_CASES.map(([screenName]) => screenName).sort()).toEqual(screenNames.sort());
});
