import { useClient } from '../../src/hooks/users';
import QueryContent from '../ui/QueryContent';
import ScrollContent from '../ui/ScrollContent';
import MemberOverview from './MemberOverview';

const OverviewSection = ({ member, tabs }) => {
    const clientQuery = useClient(member.id);

    return (
        <ScrollContent>
            {tabs}
            <QueryContent query={clientQuery}>
                {client => <MemberOverview member={client} />}
            </QueryContent>
        </ScrollContent>
    );
};

export default OverviewSection;
