import { useTranslation } from 'react-i18next';
import AccountStatusPill from '../../components/staff/AccountStatusPill';
import AppButton from '../../components/ui/AppButton';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import UserCard from '../../components/ui/UserCard';
import { useEmployees } from '../../src/hooks/users';

const EmployeesScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const employeesQuery = useEmployees();

    return (
        <Screen title={t('admin.employees')}>
            <QueryList
                query={employeesQuery}
                renderItem={employee => (
                    <UserCard
                        user={employee}
                        trailing={<AccountStatusPill user={employee} />}
                        onPress={() => navigation.navigate('Employee', { employee })}
                    />
                )}
                header={
                    <AppButton
                        icon="plus"
                        label={t('admin.newEmployee')}
                        onPress={() => navigation.navigate('UserForm', { role: 'trainer' })}
                    />
                }
            />
        </Screen>
    );
};

export default EmployeesScreen;
