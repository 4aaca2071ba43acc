import { useTranslation } from 'react-i18next';
import Card from '../components/ui/Card';
import ItemSummary from '../components/ui/ItemSummary';
import MenuCard from '../components/ui/MenuCard';
import Screen from '../components/ui/Screen';
import ScrollContent from '../components/ui/ScrollContent';
import UserAvatar from '../components/ui/UserAvatar';
import { useSignOut } from '../src/hooks/auth';
import { useGym } from '../src/hooks/useGym';

const ProfileScreen = () => {
    const { t } = useTranslation();
    const { user } = useGym();
    const signOut = useSignOut();

    return (
        <Screen title={t('tabs.Profile')}>
            <ScrollContent>
                <Card>
                    <ItemSummary
                        leading={<UserAvatar user={user} />}
                        title={user.name}
                        subtitle={t(`roles.${user.role}`)}
                    />
                </Card>
                <MenuCard
                    items={[{ icon: 'logout', label: t('auth.signOut'), onPress: signOut }]}
                />
            </ScrollContent>
        </Screen>
    );
};

export default ProfileScreen;
