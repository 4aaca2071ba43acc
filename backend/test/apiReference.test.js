import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { routes } from '../routes/index.js';

test('docs/api.md lists exactly the routes of the route table', async () => {
    const reference = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');

    const documentedRoutes = reference.match(/(?<=^\| `)[A-Z]+ \/[^`]*/gm);

    assert.deepEqual(
        documentedRoutes.sort(),
        routes.map(({ method, path }) => `${method} ${path}`).sort(),
    );
});
