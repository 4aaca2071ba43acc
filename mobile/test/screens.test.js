import { screen } from '@testing-library/react-native';
import { MEMBER_SCREENS } from '../navigation/memberRoutes';
import { SIGNED_OUT_SCREENS } from '../navigation/sharedRoutes';
import { STAFF_SCREENS } from '../navigation/staffRoutes';
import { MEMBER } from './support/records';
import { fillField, renderApp, tapButton, tapTab } from './support/renderApp';

const openTab = name => () => tapTab(name);
const enterEmail = () => fillField('E-mail', 'mia@example.com');

/** Screen name, user, steps (a button's name or a function), and text that only the screen shows. */
const SCREEN_CASES = [
    ['SignIn', null, [], 'Your gym, booked in a few taps.'],
    ['RequestCode', null, ['First time here?'], /code to choose your password/],
    ['SetPassword', null, [enterEmail, 'Forgot password?', 'Send code'], '8-digit code'],
    ['Book', MEMBER, [openTab('Book')], 'Trainer · Strength'],
    ['ChooseTime', MEMBER, [openTab('Book'), /Group windows/], '7 places left'],
    ['Sessions', MEMBER, [openTab('Sessions')], 'Upcoming'],
    ['Booking', MEMBER, [openTab('Sessions'), /Tentative/], 'Wednesday 3 March 2027'],
    ['Profile', MEMBER, [openTab('Profile')], 'Sign out'],
];

test.each(SCREEN_CASES)('%s renders', async (screenName, user, steps, expectedText) => {
    await renderApp(user, { 'POST /auth/forgot': {} });
    for (const step of steps) {
        await (typeof step === 'function' ? step() : tapButton(step));
    }

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('every registered screen has a case', () => {
    const screenNames = Object.keys({ ...SIGNED_OUT_SCREENS, ...MEMBER_SCREENS, ...STAFF_SCREENS });

    expect(SCREEN_CASES.map(([screenName]) => screenName).sort()).toEqual(screenNames.sort());
});
