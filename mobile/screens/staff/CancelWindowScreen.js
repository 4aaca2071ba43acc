import { cancelGroupWindowSchema, hasStarted } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import SessionSummary from '../../components/booking/SessionSummary';
import CheckField from '../../components/forms/CheckField';
import FormScreen from '../../components/forms/FormScreen';
import CancellationReasonField from '../../components/staff/CancellationReasonField';
import Callout from '../../components/ui/Callout';
import Card from '../../components/ui/Card';
import { useCancelGroupWindow } from '../../src/hooks/groupWindows';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useNow } from '../../src/store/clockStore';

const CancelWindowScreen = ({ route }) => {
    const { t } = useTranslation();
    const { groupWindow } = route.params;
    const isStarted = hasStarted(groupWindow, useNow());
    const form = useApiForm({
        schema: cancelGroupWindowSchema,
        defaultValues: { id: groupWindow.id, reason: '', includeFollowing: false },
        mutation: useCancelGroupWindow(),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen
            form={form}
            title={t('windows.cancel')}
            submitLabel={t('windows.cancel')}
            isDestructive>
            <Card>
                <SessionSummary session={groupWindow} />
            </Card>
            <CancellationReasonField />
            {groupWindow.seriesId ? (
                <CheckField name="includeFollowing" label={t('windows.includeFollowing')} />
            ) : null}
            <Callout
                tone="warning"
                message={t(isStarted ? 'windows.cancelStartedHint' : 'windows.cancelHint')}
            />
        </FormScreen>
    );
};

export default CancelWindowScreen;
