import { EMPLOYEE_ROLES, createUserSchema, updateUserSchema } from '@kettlebook/domain';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import EmailField from '../../components/forms/EmailField';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import PersonalFields from '../../components/profile/PersonalFields';
import { toPersonalValues } from '../../src/forms/personalForm';
import { createTranslatedOptions } from '../../src/forms/translatedOptions';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useGym } from '../../src/hooks/useGym';
import { useCreateUser, useUpdateUser } from '../../src/hooks/users';
import { useScreenDispatch } from '../../src/hooks/useScreenDispatch';

/** Edits `user`, or adds a person whose role starts as `role`. */
const UserFormScreen = ({ route }) => {
    const { t } = useTranslation();
    const { user: currentUser } = useGym();
    const { user, role = user.role } = route.params;
    const isEmployee = role !== 'member';
    const closeScreen = useCloseScreen();
    const dispatch = useScreenDispatch();
    const createUser = useCreateUser();
    const updateUser = useUpdateUser();

    const openCreatedUser = createdUser =>
        dispatch(
            isEmployee
                ? StackActions.replace('Employee', { employee: createdUser })
                : StackActions.replace('Member', { member: createdUser }),
        );

    const values = {
        ...toPersonalValues(user),
        role,
        email: user?.email ?? '',
        speciality: user?.speciality ?? '',
    };
    const form = useApiForm(
        user
            ? {
                  schema: updateUserSchema,
                  defaultValues: { id: user.id, ...values },
                  mutation: updateUser,
                  toVariables: (allValues, changedValues) => ({ id: user.id, ...changedValues }),
                  onSuccess: closeScreen,
              }
            : {
                  schema: createUserSchema,
                  defaultValues: values,
                  mutation: createUser,
                  onSuccess: openCreatedUser,
              },
    );
    const newUserTitle = t(isEmployee ? 'admin.newEmployee' : 'clients.newMember');

    return (
        <FormScreen
            form={form}
            title={user ? t('profile.editDetails') : newUserTitle}
            subtitle={user?.name}>
            {isEmployee && user?.id !== currentUser.id && (
                <ChoiceField
                    name="role"
                    label={t('users.role')}
                    options={createTranslatedOptions(EMPLOYEE_ROLES, 'roles', t)}
                />
            )}
            <PersonalFields isDobOptional isOwnProfile={false} />
            {!user?.hasPassword && (
                <EmailField isOptional hint={t('users.emailHint')} autoComplete="off" />
            )}
            {isEmployee && <TextField name="speciality" label={t('users.speciality')} isOptional />}
        </FormScreen>
    );
};

export default UserFormScreen;
