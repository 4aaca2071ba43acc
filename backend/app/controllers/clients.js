import { countUsableCredits, isClinician } from '@kettlebook/domain';
import { findClient } from '../models/clients.js';
import { findClientPage } from '../models/clientSearch.js';
import { parseClientSearch } from '../services/clientSearch.js';
import { serializeCurrentMembership, serializeMembership } from '../services/memberships.js';
import { authorizeMemberAccess, getProviderScope } from '../services/permissions.js';

export const listClients = async ({ q, page }, context) => {
    const { db, caller, settings, today } = context;
    const search = parseClientSearch(q, settings.country);
    const canSearchEveryone =
        isClinician(caller) && (search.words.length > 0 || search.digits !== '');
    const providerId = canSearchEveryone ? undefined : getProviderScope(caller);

    const { items, hasMore } = await findClientPage(db, { search, providerId, today, page });
    return {
        items: items.map(({ memberships, batches, ...member }) => ({
            ...member,
            membership: serializeCurrentMembership(memberships, context),
            usableCredits: countUsableCredits(batches, today),
        })),
        hasMore,
    };
};

export const getClient = async ({ id }, context) => {
    const { db, today } = context;
    await authorizeMemberAccess(id, context);
    const { memberships, batches, ...member } = await findClient(db, { id, today });
    return {
        ...member,
        membership: serializeCurrentMembership(memberships, context),
        memberships: memberships.map(membership => serializeMembership(membership, context)),
        usableCredits: countUsableCredits(batches, today),
    };
};
