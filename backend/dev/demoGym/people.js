export const DEMO_PASSWORD = 'kettlebell-demo';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const createRules = (weekdays, startTime, endTime, slotMinutes) =>
    weekdays.map(weekday => ({ weekday, startTime, endTime, slotMinutes }));

/** Each person signs in as `<login>@example.com`. */
export const DEMO_STAFF = { login: 'staff', name: 'Rosa Marsh' };

export const DEMO_PROVIDERS = [
    {
        login: 'trainer',
        role: 'trainer',
        name: 'Marcus Bell',
        speciality: 'Strength and kettlebells',
        rules: [
            ...createRules(MONDAY_TO_FRIDAY, '07:00', '12:00', 60),
            ...createRules(MONDAY_TO_FRIDAY, '15:00', '20:00', 60),
            ...createRules([0, 6], '09:00', '13:00', 60),
        ],
    },
    {
        login: 'priya',
        role: 'trainer',
        name: 'Priya Nair',
        speciality: 'Mobility and Pilates',
        rules: createRules([1, 2, 3, 4, 5, 6], '09:00', '16:30', 45),
    },
    {
        login: 'doctor',
        role: 'doctor',
        name: 'Helen Achebe',
        speciality: 'Sports medicine',
        rules: createRules([2, 4], '13:00', '17:00', 30),
    },
    {
        login: 'physio',
        role: 'physio',
        name: 'Jonas Lindqvist',
        speciality: 'Knees and shoulders',
        rules: createRules([1, 3, 5], '10:00', '17:30', 45),
    },
];

export const DEMO_MEMBERS = [
    { login: 'member', name: 'Amara Cole', dob: '1991-06-14' },
    { login: 'lucia', name: 'Lucía Fernández', dob: '1987-02-03' },
    { login: 'owen', name: 'Owen Pritchard', dob: '1959-11-21' },
    { login: 'mei', name: 'Mei Tanaka', dob: '1996-08-30' },
    { login: 'sean', name: 'Seán O’Rourke', dob: '1983-04-17' },
    { login: 'zainab', name: 'Zainab Hussain', dob: '1999-01-09' },
    { login: 'felix', name: 'Felix Brandt', dob: '1975-09-25' },
    { login: 'alexandra', name: 'Alexandra Montgomery-Whitfield', dob: '1990-12-05' },
    { login: 'kofi', name: 'Kofi Mensah', dob: '1993-03-12' },
    { login: 'ruth', name: 'Ruth Adler', dob: '1968-07-19' },
];

export const DEMO_NEW_MEMBER = { login: 'new', name: 'Noah Patel' };

export const toDemoEmail = login => `${login}@example.com`;

export const DEMO_LOGINS = [
    { login: 'member', description: 'Member' },
    { login: 'new', description: 'Member who has not onboarded' },
    { login: 'trainer', description: 'Trainer' },
    { login: 'doctor', description: 'Doctor' },
    { login: 'physio', description: 'Physiotherapist' },
    { login: 'staff', description: 'General Staff' },
];
