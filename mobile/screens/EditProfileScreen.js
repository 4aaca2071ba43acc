import { isMember, memberDetailsSchema, profileSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import FormScreen from '../components/forms/FormScreen';
import PersonalFields from '../components/profile/PersonalFields';
import { toPersonalValues } from '../src/forms/personalForm';
import { useUpdateProfile } from '../src/hooks/profile';
import { useApiForm } from '../src/hooks/useApiForm';
import { useCloseScreen } from '../src/hooks/useCloseScreen';
import { useGym } from '../src/hooks/useGym';

const EditProfileScreen = () => {
    const { t } = useTranslation();
    const { user } = useGym();
    const form = useApiForm({
        schema: isMember(user) ? memberDetailsSchema : profileSchema,
        defaultValues: toPersonalValues(user),
        mutation: useUpdateProfile(),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen form={form} title={t('profile.editDetails')}>
            <PersonalFields isDobOptional={!isMember(user)} />
        </FormScreen>
    );
};

export default EditProfileScreen;
