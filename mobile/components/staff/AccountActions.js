import { canBeInvited } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useResendInvitation, useUpdateUser } from '../../src/hooks/users';
import AppButton from '../ui/AppButton';
import ButtonRow from '../ui/ButtonRow';
import ConfirmButton from '../ui/ConfirmButton';

/** What general Staff can do with any account: invite again, deactivate, reactivate. */
const AccountActions = ({ user }) => {
    const { t } = useTranslation();
    const resendInvitation = useResendInvitation();
    const updateUser = useUpdateUser(({ active }) =>
        active ? 'users.reactivated' : 'users.deactivated',
    );
    const { id, name } = user;

    return (
        <ButtonRow>
            {canBeInvited(user) && (
                <AppButton
                    variant="tonal"
                    isCompact
                    label={t('users.resendInvitation')}
                    mutation={resendInvitation}
                    onPress={() => resendInvitation.submit({ id })}
                />
            )}
            {user.active ? (
                <ConfirmButton
                    variant="text"
                    isCompact
                    isDestructive
                    label={t('users.deactivate')}
                    mutation={updateUser}
                    variables={{ id, active: false }}
                    question={{
                        title: t('users.deactivateTitle', { name }),
                        message: t('users.deactivateMessage'),
                    }}
                />
            ) : (
                <AppButton
                    variant="tonal"
                    isCompact
                    label={t('users.reactivate')}
                    mutation={updateUser}
                    onPress={() => updateUser.submit({ id, active: true })}
                />
            )}
        </ButtonRow>
    );
};

export default AccountActions;
