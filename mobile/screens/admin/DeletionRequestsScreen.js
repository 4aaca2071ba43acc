import { useTranslation } from 'react-i18next';
import MemberLinkCard from '../../components/clients/MemberLinkCard';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import { useDeletionRequests } from '../../src/hooks/personalData';
import { useGym } from '../../src/hooks/useGym';
import { formatDate } from '../../src/utils/formatting';

const DeletionRequestsScreen = () => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const requestsQuery = useDeletionRequests();

    const renderRequest = ({ member, requestedAt }) => (
        <MemberLinkCard
            member={member}
            screen="DeleteMember"
            subtitle={t('privacy.requestedOn', { date: formatDate(gymTime.toDate(requestedAt)) })}
        />
    );

    return (
        <Screen title={t('privacy.requests')}>
            <QueryList
                query={requestsQuery}
                renderItem={renderRequest}
                empty={{
                    icon: 'account-remove-outline',
                    title: t('privacy.noRequests'),
                    message: t('privacy.noRequestsHint'),
                }}
            />
        </Screen>
    );
};

export default DeletionRequestsScreen;
