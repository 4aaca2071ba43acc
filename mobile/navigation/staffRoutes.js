import { SHARED_SCREENS } from './sharedRoutes';

export const STAFF_TABS = [{ screen: 'Profile', icon: 'account-circle-outline' }];

export const STAFF_SCREENS = {
    ...SHARED_SCREENS,
};
