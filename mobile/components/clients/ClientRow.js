import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/utils/formatting';
import MembershipStatusPill from '../membership/MembershipStatusPill';
import AccountStatusPill from '../staff/AccountStatusPill';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ItemSummary from '../ui/ItemSummary';
import Row from '../ui/Row';
import UserAvatar from '../ui/UserAvatar';

const ClientRow = ({ client, onSelect }) => {
    const { t } = useTranslation();

    return (
        <Card onPress={() => onSelect(client)}>
            <ItemSummary
                leading={<UserAvatar user={client} />}
                title={client.name}
                isMuted={!client.active}
                hasChevron>
                <Row gap={8} wrap>
                    {client.active ? (
                        <MembershipStatusPill membership={client.membership} />
                    ) : (
                        <AccountStatusPill user={client} />
                    )}
                    <AppText variant="bodySmall" color="muted">
                        {joinDetails(
                            t('credits.count', { count: client.usableCredits }),
                            t('clients.memberNo', { memberNo: client.memberNo }),
                        )}
                    </AppText>
                </Row>
            </ItemSummary>
        </Card>
    );
};

export default memo(ClientRow);
