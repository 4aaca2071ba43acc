import assert from 'node:assert/strict';
import path from 'node:path';
import { expectSuccess } from './apiClient.js';
import { NEW_PASSWORD, createAuthClient } from './authClient.js';
import { postRecord } from './medicalRequests.js';
import { freezeMembership } from './membershipRequests.js';
import { SMALL_JPEG, createFormData } from './photoFiles.js';

const LITERAL_VALUES = {
    active: true,
    affected: 'cancel',
    autoConfirm: true,
    cancelLeadHours: 24,
    capacity: 5,
    country: 'GB',
    date: '2027-03-01',
    declarationAccepted: true,
    delta: 1,
    dob: '1990-01-01',
    email: 'ana@example.com',
    end: '2027-03-04T11:00:00Z',
    endDate: '2027-03-31',
    extendCredits: true,
    extendMembership: true,
    from: '2027-03-01',
    healthDeclaration: 'I am fit to train.',
    includeFollowing: true,
    lastId: 1,
    name: 'Ana',
    note: 'Knee pain',
    notes: 'Pays monthly',
    page: 1,
    password: `new ${NEW_PASSWORD}`,
    phone: '07700 900123',
    planName: 'Monthly',
    q: 'member',
    reason: 'Unwell',
    receivesOptionalMail: true,
    repeatUntil: '2027-03-11',
    restoreCredit: true,
    role: 'member',
    rules: [{ weekday: 1, startTime: '09:00', endTime: '12:00', slotMinutes: 60 }],
    scope: 'all',
    size: 'small',
    speciality: 'Strength',
    start: '2027-03-04T10:00:00Z',
    startDate: '2027-03-02',
    status: 'confirmed',
    timezone: 'Europe/Paris',
    title: 'Yoga',
    to: '2027-03-31',
    total: 5,
    type: 'group',
    validFrom: '2027-03-01',
    validUntil: '2027-03-31',
    version: 1,
    weekCount: 2,
    confirm: true,
    weightKg: '82.5',
};

const createRecords = async gym => {
    const physio = await gym.createProvider({ role: 'physio' });
    const member = await gym.createMember();
    const frozenMember = await gym.createMember();
    const fullWindow = await gym.createWindow({ capacity: 1, providerId: physio.id });
    await gym.bookWindow(await gym.createMember(), fullWindow);
    const { role, name, phone } = LITERAL_VALUES;

    return {
        physio,
        member,
        fullWindow,
        newMember: await expectSuccess(gym.staff.post('/users', { role, name, phone })),
        invitedMember: await expectSuccess(
            gym.staff.post('/users', { role, name, phone, email: 'invited@example.com' }),
        ),
        frozenMembership: await expectSuccess(freezeMembership(gym.staff, frozenMember.membership)),
        booking: await gym.bookSlot(member, physio),
        timeOff: await expectSuccess(
            gym.staff.post('/time-off', {
                start: '2027-04-01T09:00:00Z',
                end: '2027-04-01T17:00:00Z',
            }),
        ),
        medicalRecord: await expectSuccess(postRecord(physio, member, { photos: SMALL_JPEG })),
        profile: await expectSuccess(
            member.put('/users/me/photo', createFormData({ photo: SMALL_JPEG })),
        ),
        feed: await expectSuccess(member.put('/calendar-feed')),
        settings: await expectSuccess(member.get('/settings')),
    };
};

const obtainCredentials = async gym => {
    const auth = createAuthClient(gym);
    const { email, password } = gym.staff;
    const pendingEmail = 'pending@example.com';
    await expectSuccess(
        gym.staff.post('/users/me/email', { email: pendingEmail, currentPassword: password }),
    );
    return {
        email,
        password,
        refreshToken: (await expectSuccess(auth.signIn(email, password))).refreshToken,
        resetCode: await auth.obtainCode(email),
        emailChangeCode: await gym.readLatestCode(pendingEmail),
    };
};

/**
 * Creates the records that the routes act on. The returned function gives a route's permitted
 * caller and a valid value for each field of its schema.
 * @returns {Promise<(route: object) => {caller: object, input: object}>}
 */
export const prepareValidRequests = async gym => {
    const { member, physio, medicalRecord, ...records } = await createRecords(gym);
    const { email, password, refreshToken, resetCode, emailChangeCode } =
        await obtainCredentials(gym);

    const valuesByField = {
        ...LITERAL_VALUES,
        currentPassword: password,
        declarationText: records.settings.healthDeclaration,
        groupWindowId: records.fullWindow.id,
        keptPhotoUrls: medicalRecord.photoUrls,
        memberId: member.id,
        photoId: path.basename(medicalRecord.photoUrls[0]),
        providerId: physio.id,
        refreshToken,
        token: records.feed.url.split('/').at(-2),
    };
    const idsByResource = {
        bookings: records.booking.id,
        clients: member.id,
        credits: member.batch.id,
        'group-windows': records.fullWindow.id,
        medical: medicalRecord.id,
        memberships: member.membership.id,
        photos: path.basename(records.profile.photoUrl),
        providers: physio.id,
        'time-off': records.timeOff.id,
        users: records.invitedMember.id,
    };
    const overridesByRoute = {
        'POST /auth/sign-in': { email, password },
        'POST /auth/reset': { email, code: resetCode },
        'POST /users/me/email/confirm': { code: emailChangeCode },
        'POST /bookings': { groupWindowId: undefined },
        'POST /memberships': { memberId: records.newMember.id },
        'PATCH /memberships/:id': { status: 'active' },
        'POST /memberships/:id/unfreeze': records.frozenMembership,
    };

    return route => {
        const [, resource] = route.path.split('/');
        const values = {
            ...valuesByField,
            id: idsByResource[resource],
            ...overridesByRoute[`${route.method} ${route.path}`],
        };
        const input = {};
        for (const field of Object.keys(route.schema.describe().keys)) {
            assert.ok(field in values, `Add a valid value for "${field}" to validRequests.js`);
            input[field] = values[field];
        }
        const caller =
            route.roles === 'public'
                ? gym.anonymous
                : [gym.staff, physio, member].find(({ role }) => route.roles.includes(role));
        return { caller, input };
    };
};
