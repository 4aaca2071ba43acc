import { isWindowFull } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmBookingSheet from '../../components/booking/ConfirmBookingSheet';
import ClientSearchList from '../../components/clients/ClientSearchList';
import Screen from '../../components/ui/Screen';
import { useBookings } from '../../src/hooks/bookings';
import { useGroupWindow } from '../../src/hooks/groupWindows';
import { useWaitlistPrompt } from '../../src/hooks/useWaitlistPrompt';
import { useWindowWaitlist } from '../../src/hooks/waitlist';
import { displayToast } from '../../src/store/feedbackStore';

/** Books the selected member or, once the window is full, adds them to its waitlist. */
const AddToRosterScreen = ({ route }) => {
    const { t } = useTranslation();
    const { data: groupWindow } = useGroupWindow(route.params.groupWindow);
    const { data: roster = [] } = useBookings({ groupWindowId: groupWindow.id });
    const { data: waitlist = [] } = useWindowWaitlist(groupWindow.id);
    const joinWaitlist = useWaitlistPrompt(groupWindow);
    const [member, setMember] = useState(null);
    const isFull = isWindowFull(groupWindow);

    const selectMember = client => {
        Keyboard.dismiss();
        if (
            roster.some(({ memberId, status }) => memberId === client.id && status !== 'cancelled')
        ) {
            displayToast(t('windows.alreadyOnRoster', { name: client.name }));
        } else if (isFull && waitlist.some(({ memberId }) => memberId === client.id)) {
            displayToast(t('waitlist.alreadyWaiting', { name: client.name }));
        } else if (isFull && !joinWaitlist.isDisabled) {
            joinWaitlist.submit(client);
        } else {
            setMember(client);
        }
    };

    return (
        <Screen
            title={t(isFull ? 'waitlist.add' : 'windows.addMember')}
            subtitle={groupWindow.title}>
            <ClientSearchList onSelect={selectMember} />
            {member && (
                <ConfirmBookingSheet
                    session={{ ...groupWindow, groupWindowId: groupWindow.id }}
                    member={member}
                    onClose={() => setMember(null)}
                />
            )}
        </Screen>
    );
};

export default AddToRosterScreen;
