import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmBookingSheet from '../../components/booking/ConfirmBookingSheet';
import ClientSearchList from '../../components/clients/ClientSearchList';
import Screen from '../../components/ui/Screen';

const AddToRosterScreen = ({ route }) => {
    const { t } = useTranslation();
    const { groupWindow } = route.params;
    const [member, setMember] = useState(null);

    const selectMember = client => {
        Keyboard.dismiss();
        setMember(client);
    };

    return (
        <Screen title={t('windows.addMember')} subtitle={groupWindow.title}>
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
