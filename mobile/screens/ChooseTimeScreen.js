import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmBookingSheet from '../components/booking/ConfirmBookingSheet';
import SessionPicker from '../components/booking/SessionPicker';
import Screen from '../components/ui/Screen';
import { useCreditBatches } from '../src/hooks/credits';
import { useCurrentMembership } from '../src/hooks/memberships';

/** Steps 2 and 3 of booking. A null `provider` selects the group windows. */
const ChooseTimeScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { provider, member, date } = route.params;
    const [session, setSession] = useState(null);
    // Loaded with the screen, so that the sheet opens complete.
    useCreditBatches(member?.id);
    useCurrentMembership(member?.id);

    const openSeries = () => {
        setSession(null);
        navigation.navigate('BookingSeries', { member, session });
    };

    return (
        <Screen
            title={provider?.name ?? t('book.groupWindows')}
            subtitle={member && t('book.forMember', { name: member.name })}>
            <SessionPicker
                provider={provider}
                initialDate={date}
                member={member}
                onSelect={setSession}
            />
            {session && (
                <ConfirmBookingSheet
                    session={session}
                    member={member}
                    onRepeat={member && provider ? openSeries : undefined}
                    onClose={() => setSession(null)}
                />
            )}
        </Screen>
    );
};

export default ChooseTimeScreen;
