// Each sends the version of the given `membership` record and resolves to the ApiResponse.

export const editMembership = (caller, { id, version }, fields) =>
    caller.patch(`/memberships/${id}`, { version, ...fields });

export const freezeMembership = (caller, { id, version }, fields) =>
    caller.post(`/memberships/${id}/freeze`, { version, ...fields });

export const unfreezeMembership = (caller, { id, version }, fields) =>
    caller.post(`/memberships/${id}/unfreeze`, { version, ...fields });
