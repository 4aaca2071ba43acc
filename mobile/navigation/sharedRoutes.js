import BatchHistoryScreen from '../screens/BatchHistoryScreen';
import BookingScreen from '../screens/BookingScreen';
import BookScreen from '../screens/BookScreen';
import CalendarFeedScreen from '../screens/CalendarFeedScreen';
import ChangeEmailScreen from '../screens/ChangeEmailScreen';
import ChangePasswordScreen from '../screens/ChangePasswordScreen';
import ChooseTimeScreen from '../screens/ChooseTimeScreen';
import ConfirmEmailScreen from '../screens/ConfirmEmailScreen';
import EditProfileScreen from '../screens/EditProfileScreen';
import AccessLogScreen from '../screens/medical/AccessLogScreen';
import NotificationListScreen from '../screens/NotificationListScreen';
import ProfileScreen from '../screens/ProfileScreen';
import RequestCodeScreen from '../screens/RequestCodeScreen';
import RescheduleScreen from '../screens/RescheduleScreen';
import SetPasswordScreen from '../screens/SetPasswordScreen';
import SignInScreen from '../screens/SignInScreen';

export const SIGNED_OUT_SCREENS = {
    SignIn: SignInScreen,
    RequestCode: RequestCodeScreen,
    SetPassword: SetPasswordScreen,
};

export const SHARED_SCREENS = {
    Book: BookScreen,
    ChooseTime: ChooseTimeScreen,
    Booking: BookingScreen,
    Reschedule: RescheduleScreen,
    BatchHistory: BatchHistoryScreen,
    AccessLog: AccessLogScreen,
    Notifications: NotificationListScreen,
    CalendarFeed: CalendarFeedScreen,
    Profile: ProfileScreen,
    EditProfile: EditProfileScreen,
    ChangePassword: ChangePasswordScreen,
    ChangeEmail: ChangeEmailScreen,
    ConfirmEmail: ConfirmEmailScreen,
};
