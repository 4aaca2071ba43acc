import { isGeneralStaff } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useGym, useToday } from '../../src/hooks/useGym';
import { useMenuLink } from '../../src/hooks/useMenuLink';
import ContactDetails from '../profile/ContactDetails';
import DeletionRequestCallout from '../profile/DeletionRequestCallout';
import AccountActions from '../staff/AccountActions';
import AccountStatusPill from '../staff/AccountStatusPill';
import Callout from '../ui/Callout';
import Card from '../ui/Card';
import DetailRow from '../ui/DetailRow';
import ItemSummary from '../ui/ItemSummary';
import MenuCard from '../ui/MenuCard';
import UserAvatar from '../ui/UserAvatar';
import MembershipActions from './MembershipActions';
import MembershipSummary from './MembershipSummary';

const ProfileCard = ({ member }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();

    return (
        <Card>
            <ItemSummary
                leading={<UserAvatar user={member} size={64} />}
                title={member.name}
                subtitle={t('clients.memberNo', { memberNo: member.memberNo })}
                trailing={<AccountStatusPill user={member} />}
            />
            <Divider />
            <ContactDetails user={member} />
            {member.declarationAcceptedAt ? (
                <DetailRow
                    icon="heart-pulse"
                    text={t('clients.declarationAccepted')}
                    caption={gymTime.formatFullDateTime(member.declarationAcceptedAt)}
                />
            ) : (
                <DetailRow icon="heart-pulse" text={t('clients.notOnboarded')} />
            )}
        </Card>
    );
};

const MembershipCards = ({ member, canEdit }) => {
    const { t } = useTranslation();
    const today = useToday();
    const memberships = member.memberships.filter(
        ({ id, endDate }) => id === member.membership.id || endDate >= today,
    );

    if (memberships.length === 0) {
        return <Callout tone="muted" message={t('membership.none')} />;
    }
    return memberships.map(membership => (
        <Card key={membership.id}>
            <MembershipSummary membership={membership} />
            {canEdit && <MembershipActions member={member} membership={membership} />}
        </Card>
    ));
};

const MemberOverview = ({ member }) => {
    const createLink = useMenuLink();
    const canEdit = isGeneralStaff(useGym().user);

    return (
        <>
            <DeletionRequestCallout member={member} />
            <ProfileCard member={member} />
            <MembershipCards member={member} canEdit={canEdit} />
            <MenuCard
                items={[
                    createLink('calendar-plus-outline', 'sessions.bookSession', 'Book', { member }),
                    canEdit &&
                        createLink('ticket-confirmation-outline', 'credits.add', 'AddCredits', {
                            member,
                        }),
                    canEdit &&
                        createLink(
                            'card-account-details-outline',
                            member.membership ? 'membership.renew' : 'membership.add',
                            'NewMembership',
                            { member },
                        ),
                    canEdit &&
                        createLink('account-edit-outline', 'profile.editDetails', 'UserForm', {
                            user: member,
                        }),
                    canEdit &&
                        createLink(
                            'account-remove-outline',
                            'privacy.deleteAccount',
                            'DeleteMember',
                            { member },
                        ),
                ]}
            />
            {canEdit && <AccountActions user={member} />}
        </>
    );
};

export default MemberOverview;
