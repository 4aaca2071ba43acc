import { canManageSchedule } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useDeleteTimeOff } from '../../src/hooks/timeOff';
import { useGym } from '../../src/hooks/useGym';
import Card from '../ui/Card';
import ConfirmButton from '../ui/ConfirmButton';
import ItemSummary from '../ui/ItemSummary';

const TimeOffCard = ({ timeOff }) => {
    const { t } = useTranslation();
    const { user, gymTime } = useGym();
    const deleteTimeOff = useDeleteTimeOff();

    return (
        <Card>
            <ItemSummary
                title={timeOff.providerName ?? t('timeOff.gymClosed')}
                subtitle={gymTime.formatInterval(timeOff)}
                trailing={
                    canManageSchedule(user, timeOff.providerId) && (
                        <ConfirmButton
                            variant="text"
                            isCompact
                            isDestructive
                            label={t('timeOff.remove')}
                            mutation={deleteTimeOff}
                            variables={{ id: timeOff.id }}
                            question={{
                                title: t('timeOff.removeTitle'),
                                message: t('timeOff.removeMessage'),
                            }}
                        />
                    )
                }
            />
        </Card>
    );
};

export default TimeOffCard;
