/** @typedef {'member' | 'trainer' | 'doctor' | 'physio' | 'staff'} Role */

export const CLINICAL_ROLES = ['doctor', 'physio'];
export const PROVIDER_ROLES = ['trainer', ...CLINICAL_ROLES];
/** Every employee role. The role `staff` alone is general Staff, the front desk. */
export const EMPLOYEE_ROLES = [...PROVIDER_ROLES, 'staff'];
export const ALL_ROLES = ['member', ...EMPLOYEE_ROLES];

export const isMember = user => user.role === 'member';
export const isProvider = user => PROVIDER_ROLES.includes(user.role);
export const isClinician = user => CLINICAL_ROLES.includes(user.role);
export const isGeneralStaff = user => user.role === 'staff';

export const canBeInvited = user => Boolean(user.email) && user.active && !user.hasPassword;

/** General Staff manage every schedule, and a provider only their own. */
export const canManageSchedule = (user, providerId) =>
    isGeneralStaff(user) || (isProvider(user) && user.id === providerId);

export const canBookWithProvider = (user, providerId) =>
    isMember(user) || canManageSchedule(user, providerId);
