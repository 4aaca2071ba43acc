import { countUsableCredits, isClinician } from '@kettlebook/domain';
import { findClient } from '../models/clients.js';
import { findClientPage } from '../models/clientSearch.js';
import { parseClientSearch } from '../services/clientSearch.js';
import { serializeCurrentMembership, serializeMembership } from '../services/memberships.js';
import { authorizeMemberAccess, getProviderScope } from '../services/permissions.js';

const toClientSummary = (member, context) => ({
    id: member.id,
    name: member.name,
    phone: member.phone,
    memberNo: member.memberNo,
    active: member.active,
    photoUrl: member.photoUrl,
    membership: serializeCurrentMembership(member.memberships, context),
    usableCredits: countUsableCredits(member.batches, context.today),
});

export const listClients = async ({ q, page }, context) => {
    const { db, caller, settings, today } = context;
    const search = parseClientSearch(q, settings.country);
    const canSearchEveryone =
        isClinician(caller) && (search.words.length > 0 || search.digits !== '');
    const providerId = canSearchEveryone ? undefined : getProviderScope(caller);

    const { items, hasMore } = await findClientPage(db, { search, providerId, today, page });
    return {
        items: items.map(member => toClientSummary(member, context)),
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
