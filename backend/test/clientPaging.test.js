import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { readItemValues } from './support/responses.js';
import { startTestGym } from './support/testGym.js';

const NAMES = ['Zoe Reed', ...Array(20).fill('Sam Reed'), 'Émile Roux', 'ana lopez'];

// No test writes, so the tests share one set of members.
const gym = await startTestGym();
await gym.reset();
for (const name of NAMES) {
    await gym.createUser('member', { name });
}
after(() => gym.stop());

const readPage = query => expectSuccess(gym.staff.get('/clients', query));
const summarizePage = ({ items, hasMore }) => ({ rowCount: items.length, hasMore });

test('members are listed in name order, ignoring case and accents', async () => {
    const { items } = await readPage();
    assert.deepEqual(
        items.slice(0, 3).map(member => member.name),
        ['ana lopez', 'Émile Roux', 'Sam Reed'],
    );
});

test('the pages contain each member once, even among equal names', async () => {
    const pages = [await readPage({ page: 1 }), await readPage({ page: 2 })];
    const ids = pages.flatMap(page => page.items.map(member => member.id));
    assert.equal(ids.length, 23);
    assert.equal(new Set(ids).size, 23);
});

test('a search with 21 matches has a second page', async () => {
    assert.deepEqual(summarizePage(await readPage({ q: 'reed' })), { rowCount: 20, hasMore: true });
    assert.deepEqual(summarizePage(await readPage({ q: 'reed', page: 2 })), {
        rowCount: 1,
        hasMore: false,
    });
});

test('a search with exactly 20 matches has hasMore false', async () => {
    assert.deepEqual(summarizePage(await readPage({ q: 'sam' })), { rowCount: 20, hasMore: false });
});

test('a page after the last is empty', async () => {
    assert.deepEqual(summarizePage(await readPage({ page: 3 })), { rowCount: 0, hasMore: false });
});

for (const [searchText, name] of [
    ['ana 07700 900123', 'Ana Reed'],
    ['ΝΙΚΟΣ', 'Νίκος Παππάς'],
]) {
    test(`search "${searchText}" finds ${name}`, async () => {
        await gym.createUser('member', { name, phone: '07700 900123' });
        const response = gym.staff.get('/clients', { q: searchText });
        assert.deepEqual(await readItemValues(response, 'name'), [name]);
    });
}
