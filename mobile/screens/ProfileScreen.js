import { isGeneralStaff, isMember, isProvider } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import OwnMedicalSummary from '../components/medical/OwnMedicalSummary';
import ContactDetails from '../components/profile/ContactDetails';
import MailPreferenceCard from '../components/profile/MailPreferenceCard';
import ProfilePhotoEditor from '../components/profile/ProfilePhotoEditor';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import Column from '../components/ui/Column';
import MenuCard from '../components/ui/MenuCard';
import Screen from '../components/ui/Screen';
import ScrollContent from '../components/ui/ScrollContent';
import { useSignOut } from '../src/hooks/auth';
import { useGym } from '../src/hooks/useGym';
import { useMenuLink } from '../src/hooks/useMenuLink';
import { joinDetails } from '../src/utils/formatting';

const ProfileScreen = () => {
    const { t } = useTranslation();
    const { user } = useGym();
    const signOut = useSignOut();
    const createLink = useMenuLink();

    return (
        <Screen title={t('tabs.Profile')}>
            <ScrollContent>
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
                {isMember(user) && <OwnMedicalSummary />}
                {isGeneralStaff(user) && (
                    <MenuCard
                        items={[createLink('shield-account-outline', 'admin.title', 'Admin')]}
                    />
                )}
                {isProvider(user) && (
                    <MenuCard items={[createLink('beach', 'timeOff.title', 'TimeOff')]} />
                )}
                <MenuCard
                    items={[
                        createLink('account-edit-outline', 'profile.editDetails', 'EditProfile'),
                        createLink('lock-outline', 'profile.changePassword', 'ChangePassword'),
                        createLink('at', 'profile.changeEmail', 'ChangeEmail'),
                        !isGeneralStaff(user) &&
                            createLink('calendar-sync-outline', 'calendar.title', 'CalendarFeed'),
                        isMember(user) &&
                            createLink('shield-lock-outline', 'privacy.title', 'PersonalData'),
                    ]}
                />
                {isMember(user) && <MailPreferenceCard />}
                <MenuCard
                    items={[{ icon: 'logout', label: t('auth.signOut'), onPress: signOut }]}
                />
            </ScrollContent>
        </Screen>
    );
};

export default ProfileScreen;
