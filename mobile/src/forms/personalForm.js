export const toPersonalValues = user => ({
    name: user?.name ?? '',
    dob: user?.dob ?? '',
    phone: user?.phone ?? '',
});
