import { settingsSchema } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CheckField from '../../components/forms/CheckField';
import FormScreen from '../../components/forms/FormScreen';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { listCountryOptions, listTimezoneOptions } from '../../src/forms/localeOptions';
import { useUpdateSettings } from '../../src/hooks/settings';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useGym } from '../../src/hooks/useGym';
import { requestConfirmation } from '../../src/store/feedbackStore';

const GymSettingsScreen = () => {
    const { t } = useTranslation();
    const { settings } = useGym();
    const [timezoneOptions] = useState(listTimezoneOptions);
    const [countryOptions] = useState(listCountryOptions);

    const confirmTimezoneChange = () =>
        requestConfirmation({
            title: t('settings.timezoneTitle'),
            message: t('settings.timezoneMessage'),
            confirmLabel: t('settings.changeTimezone'),
        });

    const form = useApiForm({
        schema: settingsSchema,
        defaultValues: settings,
        mutation: useUpdateSettings(),
        toVariables: async (allValues, changedValues) =>
            !changedValues.timezone || (await confirmTimezoneChange()) ? changedValues : null,
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen form={form} title={t('settings.title')}>
            <TextField name="name" label={t('settings.name')} autoCapitalize="words" />
            <SelectField name="timezone" label={t('settings.timezone')} options={timezoneOptions} />
            <SelectField
                name="country"
                label={t('settings.country')}
                hint={t('settings.countryHint')}
                options={countryOptions}
            />
            <TextField
                name="cancelLeadHours"
                label={t('settings.cancelLeadHours')}
                inputMode="numeric"
            />
            <CheckField
                name="autoConfirm"
                label={t('settings.autoConfirm')}
                hint={t('settings.autoConfirmHint')}
            />
            <TextField name="healthDeclaration" label={t('settings.healthDeclaration')} multiline />
        </FormScreen>
    );
};

export default GymSettingsScreen;
