import { useTranslation } from 'react-i18next';
import TimeOffCard from '../../components/admin/TimeOffCard';
import AppButton from '../../components/ui/AppButton';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import { useTimeOff } from '../../src/hooks/timeOff';

const TimeOffScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const timeOffQuery = useTimeOff();

    return (
        <Screen title={t('timeOff.title')}>
            <QueryList
                query={timeOffQuery}
                renderItem={timeOff => <TimeOffCard timeOff={timeOff} />}
                header={
                    <AppButton
                        icon="plus"
                        label={t('timeOff.add')}
                        onPress={() => navigation.navigate('TimeOffForm')}
                    />
                }
                empty={{
                    icon: 'beach',
                    title: t('timeOff.empty'),
                    message: t('timeOff.emptyHint'),
                }}
            />
        </Screen>
    );
};

export default TimeOffScreen;
