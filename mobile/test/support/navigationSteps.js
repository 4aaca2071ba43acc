import { screen } from '@testing-library/react-native';
import { tapButton, tapTab } from './inputSteps';
import { STAFF } from './records';
import { renderApp } from './renderApp';

export const openMember = async (user, responses) => {
    const app = await renderApp(user, responses);
    await tapTab('Clients');
    await tapButton(/4 credits/);
    await screen.findByText('Annual');
    return app;
};

export const openAdminScreen = async (name, responses) => {
    const app = await renderApp(STAFF, responses);
    await tapTab('Profile');
    await tapButton('Admin');
    await tapButton(name);
    return app;
};
