import MySessionsScreen from '../screens/member/MySessionsScreen';
import { SHARED_SCREENS } from './sharedRoutes';

export const MEMBER_TABS = [
    { screen: 'Book', icon: 'calendar-plus-outline' },
    { screen: 'Sessions', icon: 'calendar-check-outline' },
    { screen: 'Profile', icon: 'account-circle-outline' },
];

export const MEMBER_SCREENS = {
    ...SHARED_SCREENS,
    Sessions: MySessionsScreen,
};
