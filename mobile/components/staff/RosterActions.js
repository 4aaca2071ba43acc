import { getStatusChangeError, hasStarted, isGeneralStaff } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChangeRosterStatus } from '../../src/hooks/groupWindows';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import { requestConfirmation } from '../../src/store/feedbackStore';
import AppButton from '../ui/AppButton';
import ButtonRow from '../ui/ButtonRow';

const RosterActions = ({ groupWindow, bookingsQuery }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { user } = useGym();
    const now = useNow();
    const confirmAll = useChangeRosterStatus();
    const markAll = useChangeRosterStatus();
    const { id } = groupWindow;

    const canApplyStatus = status =>
        bookingsQuery.hasNextPage ||
        bookingsQuery.data?.some(booking => !getStatusChangeError(booking, status, now));

    const confirmMarkAll = async () => {
        const label = t('windows.markAll');
        if (
            await requestConfirmation({
                title: label,
                message: t('windows.markAllMessage'),
                confirmLabel: label,
                isDestructive: false,
            })
        ) {
            await markAll.submit({ id, status: 'attended' });
        }
    };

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
                <AppButton
                    label={t('windows.markAll')}
                    mutation={markAll}
                    onPress={confirmMarkAll}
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
