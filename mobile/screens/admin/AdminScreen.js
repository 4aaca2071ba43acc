import { useTranslation } from 'react-i18next';
import MenuCard from '../../components/ui/MenuCard';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { useMenuLink } from '../../src/hooks/useMenuLink';

const AdminScreen = () => {
    const { t } = useTranslation();
    const createLink = useMenuLink();

    return (
        <Screen title={t('admin.title')}>
            <ScrollContent>
                <MenuCard
                    items={[
                        createLink('badge-account-outline', 'admin.employees', 'Employees'),
                        createLink('clock-outline', 'hours.title', 'ProviderHours'),
                        createLink('account-group-outline', 'book.groupWindows', 'GroupWindows'),
                        createLink('beach', 'timeOff.adminTitle', 'TimeOff'),
                    ]}
                />
                <MenuCard
                    items={[
                        createLink('chart-box-outline', 'reports.title', 'Reports'),
                        createLink(
                            'account-remove-outline',
                            'privacy.requests',
                            'DeletionRequests',
                        ),
                        createLink('cog-outline', 'settings.title', 'GymSettings'),
                    ]}
                />
            </ScrollContent>
        </Screen>
    );
};

export default AdminScreen;
