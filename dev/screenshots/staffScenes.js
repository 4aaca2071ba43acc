import { addDays, toGymDate } from '../../domain/index.js';
import {
    OPEN_ADMIN,
    OPEN_FULL_ROSTER,
    OPEN_HOURS,
    OPEN_MEMBER,
    OPEN_ROSTER,
    OPEN_TIME_OFF,
} from './screenPaths.js';
import { fillFields, pickValues, tapTab, waitForText } from './steps.js';

const pickDistantDate = async app => {
    await app.tapButton('Choose another date');
    await app.fillFields({ 'Picker value': addDays(toGymDate(Date.now(), 'UTC'), 200) });
    await app.tapButton('OK');
};

const STEPS_BY_NAME = {
    today: [],
    'needs-action': [/Needs action/],
    bookings: [tapTab('Bookings')],
    booking: [/Needs action/, /Tentative/],
    'booking-cancel': [/Needs action/, 'Cancel'],
    clients: [tapTab('Clients')],
    'clients-empty': [tapTab('Clients'), fillFields({ 'Name, phone or number': 'zzz' })],
    'new-member': [tapTab('Clients'), 'New member'],
    'new-member-duplicate': [
        tapTab('Clients'),
        'New member',
        fillFields({ 'Full name': 'Amara Cole', Phone: '07700 900206' }),
        'Save',
    ],
    'book-no-membership': [tapTab('Clients'), /Noah Patel/, 'Book a session'],
    member: OPEN_MEMBER,
    'member-credits': [...OPEN_MEMBER, tapTab('Credits')],
    'member-history': [...OPEN_MEMBER, tapTab('History')],
    'membership-edit': [...OPEN_MEMBER, 'Edit membership'],
    'membership-renew': [...OPEN_MEMBER, 'Renew membership'],
    'membership-freeze': [...OPEN_MEMBER, 'Freeze'],
    'affected-bookings': [...OPEN_MEMBER, 'Freeze', waitForText('First day'), 'Freeze'],
    'credits-add': [...OPEN_MEMBER, 'Add credits'],
    'credits-adjust': [...OPEN_MEMBER, tapTab('Credits'), /of 12 left/, 'Adjust or extend'],
    series: [...OPEN_MEMBER, 'Book a session', /Marcus Bell/, /^\d\d:\d\d$/, 'Repeat weekly'],
    admin: OPEN_ADMIN,
    reports: [...OPEN_ADMIN, 'Reports'],
    'reports-credits': [...OPEN_ADMIN, 'Reports', tapTab('Credits')],
    'deletion-requests': [...OPEN_ADMIN, 'Deletion requests'],
    deletion: [...OPEN_ADMIN, 'Deletion requests', /Ruth Adler/],
    employees: [...OPEN_ADMIN, 'Staff accounts'],
    employee: [...OPEN_ADMIN, 'Staff accounts', /Marcus Bell/],
    'employee-clinician': [...OPEN_ADMIN, 'Staff accounts', /Helen Achebe/],
    'book-no-credits': [
        ...OPEN_MEMBER,
        'Book a session',
        /Marcus Bell/,
        pickDistantDate,
        tapTab(/has room/),
        /^\d\d:\d\d$/,
    ],
    'employee-new': [...OPEN_ADMIN, 'Staff accounts', 'New staff account'],
    'hours-providers': [...OPEN_ADMIN, 'Weekly hours'],
    hours: [...OPEN_HOURS, /Monday/],
    'roster-waitlist': OPEN_FULL_ROSTER,
    'roster-waitlist-add': [...OPEN_FULL_ROSTER, 'Add to waitlist', /Alexandra/],
    'hours-invalid': [...OPEN_HOURS, /Sunday/, pickValues({ To: '06:00' }), 'Save'],
    'hours-copy': [...OPEN_HOURS, /Monday/, 'Copy to other days'],
    'time-off': OPEN_TIME_OFF,
    'time-off-add': [...OPEN_TIME_OFF, 'Add time off'],
    windows: [...OPEN_ADMIN, 'Group windows'],
    'window-new': [...OPEN_ADMIN, 'Group windows', 'New group window'],
    roster: OPEN_ROSTER,
    'roster-add': [...OPEN_ROSTER, 'Add member', /Alexandra/],
    'book-done': [
        tapTab('Clients'),
        /Mei Tanaka/,
        'Book a session',
        /Helen Achebe/,
        /^\d\d:\d\d$/,
        'Book session',
    ],
    'window-cancel': [...OPEN_ROSTER, 'Cancel window'],
    settings: [...OPEN_ADMIN, 'Gym settings'],
    'settings-country': [...OPEN_ADMIN, 'Gym settings', /^Country/],
};

/** @type {import('./capture.js').Scene[]} */
export const STAFF_SCENES = Object.entries(STEPS_BY_NAME).map(([name, steps]) => ({
    name: `staff-${name}`,
    login: 'staff',
    steps,
}));
