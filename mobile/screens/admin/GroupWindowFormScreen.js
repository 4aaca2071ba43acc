import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ProviderField from '../../components/admin/ProviderField';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import TimeRangeFields from '../../components/forms/TimeRangeFields';
import Callout from '../../components/ui/Callout';
import {
    createBlankWindowValues,
    groupWindowFormSchema,
    toWindowChanges,
    toWindowValues,
    toWindowVariables,
} from '../../src/forms/groupWindowForm';
import { moveEndTime } from '../../src/forms/timeOfDay';
import { useSaveGroupWindow } from '../../src/hooks/groupWindows';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useGym } from '../../src/hooks/useGym';
import { useScreenDispatch } from '../../src/hooks/useScreenDispatch';

/** Edits `groupWindow`, or creates a window on `date`. */
const GroupWindowFormScreen = ({ route }) => {
    const { t } = useTranslation();
    const { settings, gymTime } = useGym();
    const { groupWindow, date } = route.params;
    const isNew = !groupWindow;
    const closeScreen = useCloseScreen();
    const dispatch = useScreenDispatch();

    const openWindowList = ({ start }) =>
        dispatch(StackActions.popTo('GroupWindows', { date: gymTime.toDate(start) }));

    const form = useApiForm({
        schema: groupWindowFormSchema,
        defaultValues: isNew ? createBlankWindowValues(date) : toWindowValues(groupWindow, gymTime),
        mutation: useSaveGroupWindow({ isNew }),
        toVariables: (allValues, changedValues) =>
            isNew
                ? toWindowVariables(allValues, settings.timezone)
                : {
                      id: groupWindow.id,
                      ...toWindowChanges(allValues, changedValues, settings.timezone),
                  },
        formFieldsByApiField: { start: 'startTime', end: 'endTime' },
        onSuccess: isNew ? openWindowList : closeScreen,
    });

    const keepDuration = newStartTime => {
        if (!form.getFieldState('endTime').isTouched) {
            form.setValue('endTime', moveEndTime(form.formState.defaultValues, newStartTime), {
                shouldDirty: true,
            });
        }
    };

    return (
        <FormScreen form={form} title={t(isNew ? 'windows.add' : 'windows.edit')}>
            <TextField name="title" label={t('windows.title')} />
            <DateTimeField
                name="date"
                label={t('windows.date')}
                onChange={() => form.clearErrors('startTime')}
            />
            <TimeRangeFields onStartChange={keepDuration} />
            {isNew && (
                <DateTimeField
                    name="repeatUntil"
                    label={t('windows.repeatUntil')}
                    initialValue={date}
                    isOptional
                />
            )}
            {groupWindow?.bookedCount > 0 && <Callout message={t('windows.moveHint')} />}
            <TextField name="capacity" label={t('windows.capacity')} inputMode="numeric" />
            <ProviderField label={t('windows.provider')} nullLabel={t('windows.noProvider')} />
        </FormScreen>
    );
};

export default GroupWindowFormScreen;
