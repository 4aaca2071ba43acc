import { screen } from '@testing-library/react-native';
import { MEMBER_SCREENS, ONBOARDING_SCREENS } from '../navigation/memberRoutes';
import { SIGNED_OUT_SCREENS } from '../navigation/sharedRoutes';
import { STAFF_SCREENS } from '../navigation/staffRoutes';
import { fillField, tapButton, tapTab } from './support/inputSteps';
import { MEMBER, PHYSIO, STAFF, TRAINER } from './support/records';
import { renderApp } from './support/renderApp';

const openTab = name => () => tapTab(name);
const enterEmail = () => fillField('E-mail', 'mia@example.com');
const enterNewEmail = async () => {
    await fillField('New e-mail', 'new@example.com');
    await fillField('Current password', 'swing clean press');
};
const OPEN_MEMBER = [openTab('Clients'), /4 credits/];
const OPEN_MEDICAL = [...OPEN_MEMBER, openTab('Medical')];
const OPEN_ADMIN = [openTab('Profile'), 'Admin'];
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
    ['Today', TRAINER, [], 'Your day'],
    ['NeedsAction', STAFF, [/Needs action/], 'Wed 3 Mar, 10:00'],
    ['Bookings', STAFF, [openTab('Bookings')], 'Cancelled'],
    ['CancelBooking', STAFF, ['Cancel'], 'Restore the credit'],
    ['Roster', STAFF, [/Circuits/], '1 of 8 places booked'],
    ['AddToRoster', STAFF, [/Circuits/, 'Add member'], '4 credits · No. 100001'],
    ['CancelWindow', STAFF, [/Circuits/, 'Cancel window'], 'Reason'],
    ['Clients', STAFF, [openTab('Clients')], '4 credits · No. 100001'],
    ['Member', STAFF, OPEN_MEMBER, 'Health declaration accepted'],
    ['UserForm', STAFF, [openTab('Clients'), 'New member'], 'E-mail (optional)'],
    ['NewMembership', STAFF, [...OPEN_MEMBER, 'Renew membership'], '31 Dec 2028'],
    ['EditMembership', STAFF, [...OPEN_MEMBER, 'Edit membership'], 'Cancelled'],
    ['FreezeMembership', STAFF, [...OPEN_MEMBER, 'Freeze'], 'Between dates'],
    ['AddCredits', STAFF, [...OPEN_MEMBER, 'Add credits'], '31 May 2027'],
    [
        'AdjustBatch',
        STAFF,
        [...OPEN_MEMBER, openTab('Credits'), /4 of 10 left/, 'Adjust or extend'],
        'Number of credits (optional)',
    ],
    ['TimeOff', TRAINER, [openTab('Profile'), 'Time off'], 'Fri 5 Mar – Sat 6 Mar'],
    ['TimeOffForm', TRAINER, [openTab('Profile'), 'Time off', 'Add time off'], 'Last day'],
    ['MedicalRecords', MEMBER, [openTab('Profile'), 'Medical records'], 'Knee pain'],
    ['AccessLog', PHYSIO, [...OPEN_MEDICAL, 'Access log'], 'Viewed the records'],
    ['MedicalRecordForm', PHYSIO, [...OPEN_MEDICAL, 'Edit'], /Mia Member can read this record/],
    ['RecordVersions', PHYSIO, [...OPEN_MEDICAL, 'Versions'], 'Version 2'],
    ['RetractRecord', PHYSIO, [...OPEN_MEDICAL, 'Retract'], /put on the wrong member/],
    ['Notifications', MEMBER, [/^Notifications/], 'Session confirmed'],
    ['CalendarFeed', MEMBER, [openTab('Profile'), 'Calendar feed'], 'Your private link'],
    ['Reschedule', MEMBER, [/Tentative/, 'Reschedule'], 'Now Wed 3 Mar, 10:00'],
    ['PersonalData', MEMBER, [openTab('Profile'), 'Your data'], 'Save a copy'],
    [
        'BookingSeries',
        STAFF,
        [...OPEN_MEMBER, 'Book a session', /Strength/, '15:00', 'Repeat weekly'],
        'Book 1 session',
    ],
    ['Reports', STAFF, [...OPEN_ADMIN, 'Reports'], '50% of hours used: 4 of 8'],
    ['DeletionRequests', STAFF, [...OPEN_ADMIN, 'Deletion requests'], /requested on 1 Mar 2027/],
    ['DeleteMember', STAFF, [...OPEN_MEMBER, 'Delete account'], 'Removed for good'],
    ['Admin', STAFF, OPEN_ADMIN, 'Staff accounts'],
    ['Employees', STAFF, [...OPEN_ADMIN, 'Staff accounts'], 'New staff account'],
    ['Employee', STAFF, [...OPEN_ADMIN, 'Staff accounts', /Theo/], 'Edit details and role'],
    ['ProviderHours', STAFF, [...OPEN_ADMIN, 'Weekly hours'], 'Trainer · Strength'],
    ['WeeklyHours', STAFF, [...OPEN_ADMIN, 'Weekly hours', /Theo/, /Monday/], 'Slot length'],
    ['GroupWindows', STAFF, [...OPEN_ADMIN, 'Group windows'], 'New group window'],
    ['GroupWindowForm', STAFF, [/Circuits/, 'Edit window'], 'Led by'],
    ['GymSettings', STAFF, [...OPEN_ADMIN, 'Gym settings'], 'Europe/London'],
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
