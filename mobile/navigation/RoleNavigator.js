import { isMember } from '@kettlebook/domain';
import { useAuthStore } from '../src/store/authStore';
import { MEMBER_SCREENS, MEMBER_TABS } from './memberRoutes';
import RoleTabs from './RoleTabs';
import { STAFF_SCREENS, STAFF_TABS } from './staffRoutes';

const RoleNavigator = () => {
    const hasMemberRole = useAuthStore(isMember);

    if (!hasMemberRole) {
        return <RoleTabs tabs={STAFF_TABS} screens={STAFF_SCREENS} />;
    }
    return <RoleTabs tabs={MEMBER_TABS} screens={MEMBER_SCREENS} />;
};

export default RoleNavigator;
