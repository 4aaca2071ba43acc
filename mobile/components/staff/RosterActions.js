import { getStatusChangeError, hasStarted, isGeneralStaff, isWindowFull } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChangeRosterStatus } from '../../src/hooks/groupWindows';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import AppButton from '../ui/AppButton';
import ButtonRow from '../ui/ButtonRow';
import ConfirmButton from '../ui/ConfirmButton';

const RosterActions = ({ groupWindow, bookingsQuery }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { user } = useGym();
    const now = useNow();
    const confirmAll = useChangeRosterStatus();
    const markAll = useChangeRosterStatus();
    const { id } = groupWindow;
    const canAddMember = !hasStarted(groupWindow, now) && !groupWindow.suspended;
    const isFull = isWindowFull(groupWindow);

    const canApplyStatus = status =>
        bookingsQuery.hasNextPage ||
        bookingsQuery.data?.some(booking => !getStatusChangeError(booking, status, now));

    return (
        <>
            {canApplyStatus('confirmed') && (
                <AppButton
                    label={t('windows.confirmAll')}
                    mutation={confirmAll}
                    onPress={() => confirmAll.submit({ id, status: 'confirmed' })}
                />
            )}
            {hasStarted(groupWindow, now) && canApplyStatus('attended') && (
                <ConfirmButton
                    label={t('windows.markAll')}
                    mutation={markAll}
                    variables={{ id, status: 'attended' }}
                    question={{ title: t('windows.markAll'), message: t('windows.markAllMessage') }}
                />
            )}
            {canAddMember && (
                <AppButton
                    variant="tonal"
                    isCompact
                    icon="plus"
                    label={t(isFull ? 'waitlist.add' : 'windows.addMember')}
                    onPress={() => navigation.navigate('AddToRoster', { groupWindow })}
                />
            )}
            <ButtonRow>
                {isGeneralStaff(user) && (
                    <AppButton
                        variant="tonal"
                        isCompact
                        label={t('windows.edit')}
                        onPress={() => navigation.navigate('GroupWindowForm', { groupWindow })}
                    />
                )}
                <AppButton
                    variant="text"
                    isCompact
                    isDestructive
                    label={t('windows.cancel')}
                    onPress={() => navigation.navigate('CancelWindow', { groupWindow })}
                />
            </ButtonRow>
        </>
    );
};

export default RosterActions;
