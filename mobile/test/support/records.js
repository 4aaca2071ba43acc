export const NOW = '2027-03-01T08:00:00.000Z';

const createId = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const createUser = (number, role, name, fields) => ({
    id: createId(number),
    role,
    name,
    email: `${role}@example.com`,
    phone: '+447700900100',
    dob: '1990-01-01',
    photoUrl: null,
    memberNo: null,
    speciality: null,
    onboarded: true,
    active: true,
    hasPassword: true,
    receivesOptionalMail: true,
    createdAt: NOW,
    ...fields,
});

export const MEMBER = createUser(1, 'member', 'Mia Member', { memberNo: '100001' });
export const TRAINER = createUser(2, 'trainer', 'Theo Trainer', { speciality: 'Strength' });
export const PHYSIO = createUser(3, 'physio', 'Pia Physio');
export const STAFF = createUser(4, 'staff', 'Sam Staff');

export const SETTINGS = {
    name: 'Test Gym',
    timezone: 'Europe/London',
    country: 'GB',
    cancelLeadHours: 12,
    autoConfirm: false,
    healthDeclaration: 'I am fit to train.',
};

export const BATCH = {
    id: createId(10),
    memberId: MEMBER.id,
    total: 10,
    remaining: 4,
    validFrom: '2027-01-01',
    validUntil: '2027-06-30',
    createdBy: STAFF.id,
    createdAt: NOW,
};

export const SLOT = { start: '2027-03-01T15:00:00.000Z', end: '2027-03-01T16:00:00.000Z' };

export const GROUP_WINDOW = {
    id: createId(20),
    title: 'Circuits',
    providerId: TRAINER.id,
    provider: TRAINER,
    start: '2027-03-01T18:00:00.000Z',
    end: '2027-03-01T19:00:00.000Z',
    capacity: 8,
    bookedCount: 1,
    cancelled: false,
    suspended: false,
};

export const BOOKING = {
    id: createId(30),
    type: 'trainer',
    status: 'tentative',
    start: '2027-03-03T10:00:00.000Z',
    end: '2027-03-03T11:00:00.000Z',
    memberId: MEMBER.id,
    member: MEMBER,
    providerId: TRAINER.id,
    provider: TRAINER,
    groupWindowId: null,
    title: null,
    creditBatchId: BATCH.id,
    creditValidUntil: BATCH.validUntil,
    creditRestored: false,
    cancelledBy: null,
    cancelReason: null,
    updatedAt: NOW,
};

export const MEMBERSHIP = {
    id: createId(40),
    memberId: MEMBER.id,
    planName: 'Annual',
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    status: 'active',
    version: 1,
};

export const LEDGER_ENTRY = {
    id: '1',
    kind: 'grant',
    delta: 10,
    reason: null,
    createdAt: NOW,
    sessionStart: null,
    sessionTitle: null,
};

export const CLIENT = {
    ...MEMBER,
    declarationAcceptedAt: NOW,
    membership: MEMBERSHIP,
    memberships: [MEMBERSHIP],
    usableCredits: 4,
};

export const DASHBOARD = {
    date: '2027-03-01',
    sessionCount: 2,
    clientCount: 1,
    needsActionCount: 1,
    week: { sessions: 2, attended: 0, noShows: 0 },
    days: [{ date: '2027-03-01', sessions: 2 }],
};

export const RULE = { weekday: 1, startTime: '09:00', endTime: '12:00', slotMinutes: 60 };

export const CLOSURE = {
    id: createId(50),
    providerId: null,
    providerName: null,
    start: '2027-03-05T00:00:00.000Z',
    end: '2027-03-07T00:00:00.000Z',
};

export const MEDICAL_RECORD = {
    id: createId(60),
    memberId: MEMBER.id,
    authorName: PHYSIO.name,
    date: '2027-02-01',
    note: 'Knee pain',
    weightKg: 82.5,
    photoUrls: [],
    version: 2,
    editorName: PHYSIO.name,
    editedAt: NOW,
};

export const NOTIFICATION = {
    id: '1',
    kind: 'bookingConfirmed',
    details: { bookingId: BOOKING.id, start: BOOKING.start, providerName: TRAINER.name },
    isRead: false,
    createdAt: NOW,
};
