import { isProvider } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import ContactDetails from '../../components/profile/ContactDetails';
import AccountActions from '../../components/staff/AccountActions';
import AccountStatusPill from '../../components/staff/AccountStatusPill';
import Card from '../../components/ui/Card';
import DetailRow from '../../components/ui/DetailRow';
import ItemSummary from '../../components/ui/ItemSummary';
import MenuCard from '../../components/ui/MenuCard';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import UserAvatar from '../../components/ui/UserAvatar';
import { useGym } from '../../src/hooks/useGym';
import { useMenuLink } from '../../src/hooks/useMenuLink';
import { useEmployees, useRoleGrants } from '../../src/hooks/users';
import { joinDetails } from '../../src/utils/formatting';

const EmployeeScreen = ({ route }) => {
    const { t } = useTranslation();
    const createLink = useMenuLink();
    const { gymTime } = useGym();
    const { data: roleGrants = [] } = useRoleGrants(route.params.employee.id);
    const employeesQuery = useEmployees();
    const employee =
        employeesQuery.data?.find(({ id }) => id === route.params.employee.id) ??
        route.params.employee;

    return (
        <Screen title={employee.name}>
            <ScrollContent>
                <Card>
                    <ItemSummary
                        leading={<UserAvatar user={employee} size={64} />}
                        title={employee.name}
                        subtitle={joinDetails(t(`roles.${employee.role}`), employee.speciality)}
                        trailing={<AccountStatusPill user={employee} />}
                    />
                    <Divider />
                    <ContactDetails user={employee} />
                    {roleGrants.map(({ id, action, role, grantedByName, createdAt }) => (
                        <DetailRow
                            key={id}
                            icon="shield-key-outline"
                            text={t(`accessLog.employee.${action}`, {
                                role: role && t(`roles.${role}`),
                                name: grantedByName,
                            })}
                            caption={gymTime.formatFullDateTime(createdAt)}
                        />
                    ))}
                </Card>
                <MenuCard
                    items={[
                        createLink('account-edit-outline', 'admin.editEmployee', 'UserForm', {
                            user: employee,
                        }),
                        isProvider(employee) &&
                            createLink('clock-outline', 'hours.title', 'WeeklyHours', {
                                provider: employee,
                            }),
                    ]}
                />
                <AccountActions user={employee} />
            </ScrollContent>
        </Screen>
    );
};

export default EmployeeScreen;
