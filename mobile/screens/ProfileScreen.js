import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import ContactDetails from '../components/profile/ContactDetails';
import ProfilePhotoEditor from '../components/profile/ProfilePhotoEditor';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import Column from '../components/ui/Column';
import MenuCard from '../components/ui/MenuCard';
import Screen from '../components/ui/Screen';
import ScrollContent from '../components/ui/ScrollContent';
import { useSignOut } from '../src/hooks/auth';
import { useProfile } from '../src/hooks/profile';
import { useGym } from '../src/hooks/useGym';
import { joinDetails } from '../src/utils/formatting';

const ProfileScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const profileQuery = useProfile();
    const signOut = useSignOut();

    const createLink = (icon, labelKey, screen) => ({
        icon,
        label: t(labelKey),
        onPress: () => navigation.navigate(screen),
    });

    return (
        <Screen title={t('tabs.Profile')}>
            <ScrollContent queries={[profileQuery]}>
                <Card>
                    <ProfilePhotoEditor size={80}>
                        <Column gap={0}>
                            <AppText variant="titleLarge" align="center">
                                {user.name}
                            </AppText>
                            <AppText variant="bodySmall" color="muted" align="center">
                                {joinDetails(t(`roles.${user.role}`), user.speciality)}
                            </AppText>
                        </Column>
                    </ProfilePhotoEditor>
                    <Divider />
                    <ContactDetails user={user} />
                </Card>
                <MenuCard
                    items={[
                        createLink('account-edit-outline', 'profile.editDetails', 'EditProfile'),
                        createLink('lock-outline', 'profile.changePassword', 'ChangePassword'),
                        createLink('at', 'profile.changeEmail', 'ChangeEmail'),
                    ]}
                />
                <MenuCard
                    items={[{ icon: 'logout', label: t('auth.signOut'), onPress: signOut }]}
                />
            </ScrollContent>
        </Screen>
    );
};

export default ProfileScreen;
