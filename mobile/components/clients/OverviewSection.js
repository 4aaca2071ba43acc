import { useTranslation } from 'react-i18next';
import { useClient } from '../../src/hooks/users';
import Callout from '../ui/Callout';
import QueryContent from '../ui/QueryContent';
import ScrollContent from '../ui/ScrollContent';
import MemberOverview from './MemberOverview';

const OverviewSection = ({ member, tabs }) => {
    const { t } = useTranslation();
    const clientQuery = useClient(member.id);

    return (
        <ScrollContent>
            {tabs}
            <QueryContent query={clientQuery}>
                {client =>
                    client.deletedAt ? (
                        <Callout tone="muted" message={t('privacy.deleted')} />
                    ) : (
                        <MemberOverview member={client} />
                    )
                }
            </QueryContent>
        </ScrollContent>
    );
};

export default OverviewSection;
