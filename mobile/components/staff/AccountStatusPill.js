import { canBeInvited } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import Pill from '../ui/Pill';

const AccountStatusPill = ({ user }) => {
    const { t } = useTranslation();

    if (!user.active) {
        return <Pill label={t('users.deactivated')} />;
    }
    return canBeInvited(user) ? <Pill tone="info" label={t('users.invited')} /> : null;
};

export default AccountStatusPill;
