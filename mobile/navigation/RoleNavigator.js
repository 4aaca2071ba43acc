import { isMember } from '@kettlebook/domain';
import { useGym } from '../src/hooks/useGym';
import { useLiveUpdates } from '../src/hooks/useLiveUpdates';
import { useAuthStore } from '../src/store/authStore';
import { MEMBER_SCREENS, MEMBER_TABS, ONBOARDING_SCREENS } from './memberRoutes';
import RoleTabs from './RoleTabs';
import ScreenStack from './ScreenStack';
import { STAFF_SCREENS, STAFF_TABS } from './staffRoutes';

const RoleNavigator = () => {
    const hasMemberRole = useAuthStore(isMember);
    const { user } = useGym();
    useLiveUpdates();

    if (!hasMemberRole) {
        return <RoleTabs tabs={STAFF_TABS} screens={STAFF_SCREENS} />;
    }
    if (!user.onboarded) {
        return <ScreenStack screens={ONBOARDING_SCREENS} />;
    }
    return <RoleTabs tabs={MEMBER_TABS} screens={MEMBER_SCREENS} />;
};

export default RoleNavigator;
