import { canBeInvited } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useResendInvitation, useUpdateUser } from '../../src/hooks/users';
import { requestConfirmation } from '../../src/store/feedbackStore';
import AppButton from '../ui/AppButton';
import ButtonRow from '../ui/ButtonRow';

/** What general Staff can do with any account: invite again, deactivate, reactivate. */
const AccountActions = ({ user }) => {
    const { t } = useTranslation();
    const resendInvitation = useResendInvitation();
    const updateUser = useUpdateUser(({ active }) =>
        active ? 'users.reactivated' : 'users.deactivated',
    );
    const { id, name } = user;

    const confirmDeactivation = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('users.deactivateTitle', { name }),
            message: t('users.deactivateMessage'),
            confirmLabel: t('users.deactivate'),
        });
        if (isConfirmed) {
            await updateUser.submit({ id, active: false });
        }
    };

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
                <AppButton
                    variant="text"
                    isCompact
                    isDestructive
                    label={t('users.deactivate')}
                    mutation={updateUser}
                    onPress={confirmDeactivation}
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
