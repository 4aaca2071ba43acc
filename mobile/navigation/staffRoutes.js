import AdminScreen from '../screens/admin/AdminScreen';
import DeleteMemberScreen from '../screens/admin/DeleteMemberScreen';
import DeletionRequestsScreen from '../screens/admin/DeletionRequestsScreen';
import EmployeeScreen from '../screens/admin/EmployeeScreen';
import EmployeesScreen from '../screens/admin/EmployeesScreen';
import GroupWindowFormScreen from '../screens/admin/GroupWindowFormScreen';
import GroupWindowsScreen from '../screens/admin/GroupWindowsScreen';
import GymSettingsScreen from '../screens/admin/GymSettingsScreen';
import ProviderHoursScreen from '../screens/admin/ProviderHoursScreen';
import ReportsScreen from '../screens/admin/ReportsScreen';
import WeeklyHoursScreen from '../screens/admin/WeeklyHoursScreen';
import MedicalRecordFormScreen from '../screens/medical/MedicalRecordFormScreen';
import RecordVersionsScreen from '../screens/medical/RecordVersionsScreen';
import RetractRecordScreen from '../screens/medical/RetractRecordScreen';
import AddCreditsScreen from '../screens/staff/AddCreditsScreen';
import AddToRosterScreen from '../screens/staff/AddToRosterScreen';
import AdjustBatchScreen from '../screens/staff/AdjustBatchScreen';
import BookingSeriesScreen from '../screens/staff/BookingSeriesScreen';
import CancelBookingScreen from '../screens/staff/CancelBookingScreen';
import CancelWindowScreen from '../screens/staff/CancelWindowScreen';
import ClientSearchScreen from '../screens/staff/ClientSearchScreen';
import EditMembershipScreen from '../screens/staff/EditMembershipScreen';
import FreezeMembershipScreen from '../screens/staff/FreezeMembershipScreen';
import MemberScreen from '../screens/staff/MemberScreen';
import NeedsActionScreen from '../screens/staff/NeedsActionScreen';
import NewMembershipScreen from '../screens/staff/NewMembershipScreen';
import RosterScreen from '../screens/staff/RosterScreen';
import StaffBookingsScreen from '../screens/staff/StaffBookingsScreen';
import TimeOffFormScreen from '../screens/staff/TimeOffFormScreen';
import TimeOffScreen from '../screens/staff/TimeOffScreen';
import TodayScreen from '../screens/staff/TodayScreen';
import UserFormScreen from '../screens/staff/UserFormScreen';
import { SHARED_SCREENS } from './sharedRoutes';

export const STAFF_TABS = [
    { screen: 'Today', icon: 'view-dashboard-outline' },
    { screen: 'Bookings', icon: 'calendar-check-outline' },
    { screen: 'Clients', icon: 'account-multiple-outline' },
    { screen: 'Profile', icon: 'account-circle-outline' },
];

export const STAFF_SCREENS = {
    ...SHARED_SCREENS,
    Today: TodayScreen,
    NeedsAction: NeedsActionScreen,
    Bookings: StaffBookingsScreen,
    CancelBooking: CancelBookingScreen,
    BookingSeries: BookingSeriesScreen,
    Roster: RosterScreen,
    AddToRoster: AddToRosterScreen,
    CancelWindow: CancelWindowScreen,
    Clients: ClientSearchScreen,
    Member: MemberScreen,
    UserForm: UserFormScreen,
    NewMembership: NewMembershipScreen,
    EditMembership: EditMembershipScreen,
    FreezeMembership: FreezeMembershipScreen,
    AddCredits: AddCreditsScreen,
    AdjustBatch: AdjustBatchScreen,
    MedicalRecordForm: MedicalRecordFormScreen,
    RecordVersions: RecordVersionsScreen,
    RetractRecord: RetractRecordScreen,
    TimeOff: TimeOffScreen,
    TimeOffForm: TimeOffFormScreen,
    Admin: AdminScreen,
    Employees: EmployeesScreen,
    Employee: EmployeeScreen,
    ProviderHours: ProviderHoursScreen,
    WeeklyHours: WeeklyHoursScreen,
    GroupWindows: GroupWindowsScreen,
    GroupWindowForm: GroupWindowFormScreen,
    Reports: ReportsScreen,
    DeletionRequests: DeletionRequestsScreen,
    DeleteMember: DeleteMemberScreen,
    GymSettings: GymSettingsScreen,
};
