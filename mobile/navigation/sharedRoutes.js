import BookingScreen from '../screens/BookingScreen';
import BookScreen from '../screens/BookScreen';
import ChooseTimeScreen from '../screens/ChooseTimeScreen';
import ProfileScreen from '../screens/ProfileScreen';
import RequestCodeScreen from '../screens/RequestCodeScreen';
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
    Profile: ProfileScreen,
};
