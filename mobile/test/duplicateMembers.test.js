import { screen } from '@testing-library/react-native';
import { toList } from './support/defaultResponses';
import { throwTimeout } from './support/fakeBackend';
import { advanceTime, fillField, tapButton, tapTab } from './support/inputSteps';
import { CLIENT, MEMBER, STAFF } from './support/records';
import { renderApp } from './support/renderApp';

/** Submits a new member who has the phone number of CLIENT. */
const saveNewMember = async responses => {
    const app = await renderApp(STAFF, { 'POST /users': MEMBER, ...responses });
    await tapTab('Clients');
    await tapButton('New member');
    await fillField('Full name', 'Max Member');
    await fillField('Phone', '07700 900100');
    await tapButton('Save');
    return app;
};

test("a new member with another member's phone number requires a confirmation", async () => {
    const { backend } = await saveNewMember();

    expect(await screen.findByText(/Mia Member, no. 100001, has the same/)).toBeOnTheScreen();
    expect(backend.getRequests('POST /users')).toEqual([]);
});

test('the member is added after the confirmation', async () => {
    const { backend } = await saveNewMember();

    await tapButton('Add anyway');

    expect(backend.getRequests('POST /users')).toMatchObject([{ body: { name: 'Max Member' } }]);
});

test('a retry after a timeout does not report its own first attempt as a duplicate', async () => {
    const { backend } = await saveNewMember({
        'GET /clients': toList(),
        'POST /users': throwTimeout,
    });
    backend.setResponse('GET /clients', toList(CLIENT));
    backend.setResponse('POST /users', MEMBER);
    await advanceTime(1000);

    await tapButton('Save');

    expect(backend.getRequests('POST /users')).toHaveLength(2);
});
