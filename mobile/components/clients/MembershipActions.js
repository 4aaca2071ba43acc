import { canFreezeMembership, hasUnfinishedDatedFreeze } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnfreezeMembership } from '../../src/hooks/memberships';
import { useToday } from '../../src/hooks/useGym';
import AppButton from '../ui/AppButton';
import ButtonRow from '../ui/ButtonRow';
import ConfirmButton from '../ui/ConfirmButton';

const MembershipActions = ({ member, membership }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const unfreeze = useUnfreezeMembership();
    const isFrozenIndefinitely =
        membership.status === 'frozen' && !hasUnfinishedDatedFreeze(membership, today);

    return (
        <ButtonRow>
            <AppButton
                variant="tonal"
                isCompact
                label={t('membership.edit')}
                onPress={() => navigation.navigate('EditMembership', { member, membership })}
            />
            {canFreezeMembership(membership, today) && (
                <AppButton
                    variant="tonal"
                    isCompact
                    label={t('freeze.start')}
                    onPress={() => navigation.navigate('FreezeMembership', { member, membership })}
                />
            )}
            {(isFrozenIndefinitely || hasUnfinishedDatedFreeze(membership, today)) && (
                <ConfirmButton
                    variant="tonal"
                    isCompact
                    label={t('freeze.end')}
                    mutation={unfreeze}
                    variables={{ id: membership.id, version: membership.version }}
                    question={{
                        title: t('freeze.endTitle'),
                        message: isFrozenIndefinitely ? undefined : t('freeze.endMessage'),
                    }}
                />
            )}
        </ButtonRow>
    );
};

export default MembershipActions;
