import MedicalRecordsScreen from '../screens/medical/MedicalRecordsScreen';
import CreditsScreen from '../screens/member/CreditsScreen';
import MemberHomeScreen from '../screens/member/MemberHomeScreen';
import MembershipCardScreen from '../screens/member/MembershipCardScreen';
import MySessionsScreen from '../screens/member/MySessionsScreen';
import OnboardingDeclarationScreen from '../screens/member/OnboardingDeclarationScreen';
import OnboardingDetailsScreen from '../screens/member/OnboardingDetailsScreen';
import OnboardingPhotoScreen from '../screens/member/OnboardingPhotoScreen';
import PersonalDataScreen from '../screens/member/PersonalDataScreen';
import { SHARED_SCREENS } from './sharedRoutes';

export const MEMBER_TABS = [
    { screen: 'Home', icon: 'home-outline' },
    { screen: 'Book', icon: 'calendar-plus-outline' },
    { screen: 'Sessions', icon: 'calendar-check-outline' },
    { screen: 'Profile', icon: 'account-circle-outline' },
];

export const MEMBER_SCREENS = {
    ...SHARED_SCREENS,
    Home: MemberHomeScreen,
    MembershipCard: MembershipCardScreen,
    Credits: CreditsScreen,
    MedicalRecords: MedicalRecordsScreen,
    PersonalData: PersonalDataScreen,
    Sessions: MySessionsScreen,
};

export const ONBOARDING_SCREENS = {
    OnboardingDetails: OnboardingDetailsScreen,
    OnboardingPhoto: OnboardingPhotoScreen,
    OnboardingDeclaration: OnboardingDeclarationScreen,
};
