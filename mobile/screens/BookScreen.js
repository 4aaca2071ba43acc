import { canBookWithProvider } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import EligibilityCallout from '../components/booking/EligibilityCallout';
import Card from '../components/ui/Card';
import IconBadge from '../components/ui/IconBadge';
import ItemSummary from '../components/ui/ItemSummary';
import QueryList from '../components/ui/QueryList';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import UserCard from '../components/ui/UserCard';
import { useProviders } from '../src/hooks/providers';
import { useGym } from '../src/hooks/useGym';

/** Step 1 of booking. An employee passes the `member` whom they are booking for. */
const BookScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const member = route.params?.member;
    const providersQuery = useProviders();

    const openChooseTime = provider => navigation.navigate('ChooseTime', { provider, member });

    return (
        <Screen
            title={t('tabs.Book')}
            subtitle={member && t('book.forMember', { name: member.name })}>
            <QueryList
                query={providersQuery}
                items={providersQuery.data?.filter(provider =>
                    canBookWithProvider(user, provider.id),
                )}
                renderItem={provider => (
                    <UserCard user={provider} onPress={() => openChooseTime(provider)} />
                )}
                header={
                    <>
                        <EligibilityCallout member={member} />
                        <Card onPress={() => openChooseTime(null)}>
                            <ItemSummary
                                leading={<IconBadge icon="account-group-outline" />}
                                title={t('book.groupWindows')}
                                subtitle={t('book.groupWindowsHint')}
                                hasChevron
                            />
                        </Card>
                        <SectionTitle title={t('book.oneToOne')} />
                    </>
                }
                empty={{
                    icon: 'account-search-outline',
                    title: t('book.noProviders'),
                    message: t('book.noProvidersHint'),
                }}
            />
        </Screen>
    );
};

export default BookScreen;
