import { expectSuccess } from './apiClient.js';

/** Shortcuts that call the API, assert success and return the record. */
export const createRecordFactories = gym => {
    const postAsStaff = (path, body) => expectSuccess(gym.staff.post(path, body));

    return {
        createMembership: (member, fields) =>
            postAsStaff('/memberships', {
                memberId: member.id,
                planName: 'Annual',
                startDate: '2027-01-01',
                endDate: '2027-12-31',
                ...fields,
            }),

        createBatch: (member, fields) =>
            postAsStaff('/credits', {
                memberId: member.id,
                total: 10,
                validFrom: '2027-01-01',
                validUntil: '2027-12-31',
                ...fields,
            }),

        createWindow: fields =>
            postAsStaff('/group-windows', {
                title: 'Circuits',
                start: '2027-03-03T18:00:00Z',
                end: '2027-03-03T19:00:00Z',
                capacity: 10,
                ...fields,
            }),

        bookSlot: (member, provider, start = '2027-03-03T10:00:00Z') =>
            expectSuccess(member.post('/bookings', { providerId: provider.id, start })),

        bookWindow: (member, groupWindow) =>
            expectSuccess(member.post('/bookings', { groupWindowId: groupWindow.id })),

        setBookingStatus: (booking, status) =>
            postAsStaff(`/bookings/${booking.id}/status`, { status }),

        /** @returns {Promise<number[]>} `remaining` of each of the member's batches, by expiry date. */
        getRemainingCredits: async member => {
            const { items } = await expectSuccess(
                gym.staff.get('/credits', { memberId: member.id }),
            );
            return items.map(batch => batch.remaining);
        },
    };
};
