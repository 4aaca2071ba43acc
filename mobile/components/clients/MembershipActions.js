import { canFreezeMembership, hasUnfinishedDatedFreeze } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnfreezeMembership } from '../../src/hooks/memberships';
import { useToday } from '../../src/hooks/useGym';
import { requestConfirmation } from '../../src/store/feedbackStore';
import AppButton from '../ui/AppButton';
import ButtonRow from '../ui/ButtonRow';

const MembershipActions = ({ member, membership }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const unfreeze = useUnfreezeMembership();
    const isFrozenIndefinitely =
        membership.status === 'frozen' && !hasUnfinishedDatedFreeze(membership, today);

    const confirmUnfreeze = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('freeze.endTitle'),
            message: isFrozenIndefinitely ? undefined : t('freeze.endMessage'),
            confirmLabel: t('freeze.end'),
            isDestructive: false,
        });
        if (isConfirmed) {
            await unfreeze.submit({ id: membership.id, version: membership.version });
        }
    };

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
                <AppButton
                    variant="tonal"
                    isCompact
                    label={t('freeze.end')}
                    mutation={unfreeze}
                    onPress={confirmUnfreeze}
                />
            )}
        </ButtonRow>
    );
};

export default MembershipActions;
