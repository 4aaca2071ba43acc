import { canManageSchedule } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useDeleteTimeOff } from '../../src/hooks/timeOff';
import { useGym } from '../../src/hooks/useGym';
import { requestConfirmation } from '../../src/store/feedbackStore';
import AppButton from '../ui/AppButton';
import Card from '../ui/Card';
import ItemSummary from '../ui/ItemSummary';

const TimeOffCard = ({ timeOff }) => {
    const { t } = useTranslation();
    const { user, gymTime } = useGym();
    const deleteTimeOff = useDeleteTimeOff();

    const confirmRemoval = async () => {
        if (
            await requestConfirmation({
                title: t('timeOff.removeTitle'),
                message: t('timeOff.removeMessage'),
                confirmLabel: t('timeOff.remove'),
            })
        ) {
            await deleteTimeOff.submit({ id: timeOff.id });
        }
    };

    return (
        <Card>
            <ItemSummary
                title={timeOff.providerName ?? t('timeOff.gymClosed')}
                subtitle={gymTime.formatInterval(timeOff)}
                trailing={
                    canManageSchedule(user, timeOff.providerId) && (
                        <AppButton
                            variant="text"
                            isCompact
                            isDestructive
                            label={t('timeOff.remove')}
                            mutation={deleteTimeOff}
                            onPress={confirmRemoval}
                        />
                    )
                }
            />
        </Card>
    );
};

export default TimeOffCard;
