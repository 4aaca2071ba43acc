import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateHeading from '../../components/booking/DateHeading';
import DateStrip from '../../components/booking/DateStrip';
import GroupWindowCard from '../../components/booking/GroupWindowCard';
import AppButton from '../../components/ui/AppButton';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import { useGroupWindows } from '../../src/hooks/groupWindows';
import { useDateStrip } from '../../src/hooks/useDateStrip';

const GroupWindowsScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const strip = useDateStrip();
    const date = strip.selectedDate;
    const windowsQuery = useGroupWindows(date);

    // The form returns here with the date of the window that it created.
    const [appliedParams, setAppliedParams] = useState(route.params);
    if (route.params && route.params !== appliedParams) {
        setAppliedParams(route.params);
        strip.onSelect(route.params.date);
    }

    return (
        <Screen title={t('book.groupWindows')}>
            <DateStrip {...strip} />
            <QueryList
                query={windowsQuery}
                renderItem={groupWindow => (
                    <GroupWindowCard
                        groupWindow={groupWindow}
                        onPress={() => navigation.navigate('Roster', { groupWindow })}
                    />
                )}
                header={
                    <>
                        <DateHeading date={date} onSelect={strip.onSelect} />
                        <AppButton
                            variant="tonal"
                            icon="plus"
                            label={t('windows.add')}
                            onPress={() => navigation.navigate('GroupWindowForm', { date })}
                        />
                    </>
                }
                empty={{
                    icon: 'account-group-outline',
                    title: t('book.noWindows'),
                    message: t('windows.emptyHint'),
                }}
            />
        </Screen>
    );
};

export default GroupWindowsScreen;
