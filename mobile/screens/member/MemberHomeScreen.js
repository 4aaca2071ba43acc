import { useTranslation } from 'react-i18next';
import { TouchableOpacity } from 'react-native';
import BookAgainCard from '../../components/booking/BookAgainCard';
import NextSession from '../../components/booking/NextSession';
import CreditSummaryCard from '../../components/membership/CreditSummaryCard';
import FreezeCallout from '../../components/membership/FreezeCallout';
import MembershipPass from '../../components/membership/MembershipPass';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SectionTitle from '../../components/ui/SectionTitle';
import { useBookings } from '../../src/hooks/bookings';
import { useCreditBatches } from '../../src/hooks/credits';
import { useCurrentMembership } from '../../src/hooks/memberships';

const MemberHomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const membershipQuery = useCurrentMembership();
    const creditsQuery = useCreditBatches();
    const upcomingQuery = useBookings({ scope: 'upcoming' });

    return (
        <Screen title={t('tabs.Home')}>
            <ScrollContent>
                <QueryContent query={membershipQuery} skeletonRowCount={2}>
                    {membership => (
                        <TouchableOpacity
                            accessibilityRole="button"
                            activeOpacity={0.85}
                            accessibilityHint={t('membership.showCode')}
                            onPress={() => navigation.navigate('MembershipCard')}>
                            <MembershipPass membership={membership} />
                        </TouchableOpacity>
                    )}
                </QueryContent>
                <FreezeCallout membership={membershipQuery.data} />
                <QueryContent query={creditsQuery} skeletonRowCount={1}>
                    {batches => (
                        <CreditSummaryCard
                            batches={batches}
                            onPress={() => navigation.navigate('Credits')}
                        />
                    )}
                </QueryContent>
                <SectionTitle title={t('home.nextSession')} />
                <QueryContent query={upcomingQuery} skeletonRowCount={1}>
                    {bookings => <NextSession booking={bookings[0]} />}
                </QueryContent>
                <BookAgainCard />
            </ScrollContent>
        </Screen>
    );
};

export default MemberHomeScreen;
