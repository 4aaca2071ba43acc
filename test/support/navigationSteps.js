export const openBookingDay = async (app, providerName, dayName = 'Wednesday 3 March') => {
    await app.tapTab('Book');
    await app.tapButton(new RegExp(providerName));
    await app.tapTab(new RegExp(dayName));
};

/** Opens the confirm sheet for 10:00 on `dayName`. */
export const openConfirmSheet = async (app, provider, dayName) => {
    await openBookingDay(app, provider.name, dayName);
    await app.tapButton('10:00');
};

export const openMemberSession = async (app, title) => {
    await app.tapTab('Sessions');
    await app.tapButton(new RegExp(title));
};

export const openClient = async (app, name) => {
    await app.tapTab('Clients');
    await app.tapButton(new RegExp(`^${name}`));
};

export const openAdminScreen = async (app, name) => {
    await app.tapTab('Profile');
    await app.tapButton('Admin');
    await app.tapButton(name);
};
