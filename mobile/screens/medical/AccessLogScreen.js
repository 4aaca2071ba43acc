import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import IconBadge from '../../components/ui/IconBadge';
import ItemSummary from '../../components/ui/ItemSummary';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import { useAccessLog } from '../../src/hooks/medical';
import { useGym } from '../../src/hooks/useGym';
import { joinDetails } from '../../src/utils/formatting';

const ICONS_BY_ACTION = {
    read: 'eye-outline',
    create: 'plus',
    edit: 'pencil-outline',
    retract: 'undo',
    set_email: 'at',
};

const AccessLogScreen = ({ route }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const { member } = route.params;
    const logQuery = useAccessLog(member.id);

    const renderEntry = ({ action, actorName, actorRole, createdAt, reason }) => (
        <Card>
            <ItemSummary
                leading={<IconBadge icon={ICONS_BY_ACTION[action]} size={40} />}
                title={t(`accessLog.action.${action}`)}
                subtitle={joinDetails(actorName, t(`roles.${actorRole}`))}>
                <AppText variant="bodySmall" color="muted">
                    {joinDetails(gymTime.formatFullDateTime(createdAt), reason)}
                </AppText>
            </ItemSummary>
        </Card>
    );

    return (
        <Screen title={t('accessLog.title')} subtitle={member.name}>
            <QueryList
                query={logQuery}
                renderItem={renderEntry}
                header={<AppText color="muted">{t('accessLog.intro')}</AppText>}
                empty={{
                    icon: 'shield-check-outline',
                    title: t('accessLog.empty'),
                    message: t('accessLog.emptyHint'),
                }}
            />
        </Screen>
    );
};

export default AccessLogScreen;
