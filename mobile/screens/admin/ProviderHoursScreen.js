import { useTranslation } from 'react-i18next';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import UserCard from '../../components/ui/UserCard';
import { useProviders } from '../../src/hooks/providers';

const ProviderHoursScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const providersQuery = useProviders();

    return (
        <Screen title={t('hours.title')}>
            <QueryList
                query={providersQuery}
                renderItem={provider => (
                    <UserCard
                        user={provider}
                        onPress={() => navigation.navigate('WeeklyHours', { provider })}
                    />
                )}
                empty={{
                    icon: 'clock-outline',
                    title: t('book.noProviders'),
                    message: t('admin.addProviderHint'),
                    action: {
                        label: t('admin.newEmployee'),
                        onPress: () => navigation.navigate('UserForm', { role: 'trainer' }),
                    },
                }}
            />
        </Screen>
    );
};

export default ProviderHoursScreen;
