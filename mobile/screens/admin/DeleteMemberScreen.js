import { useTranslation } from 'react-i18next';
import DeletionTerms from '../../components/profile/DeletionTerms';
import AppButton from '../../components/ui/AppButton';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { useDeleteMember } from '../../src/hooks/personalData';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { requestConfirmation } from '../../src/store/feedbackStore';

const DeleteMemberScreen = ({ route }) => {
    const { t } = useTranslation();
    const { id, name, memberNo } = route.params.member;
    const deleteMember = useDeleteMember();
    const closeScreen = useCloseScreen();

    const confirmDeletion = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('privacy.deleteTitle', { name }),
            message: t('privacy.deleteMessage', { memberNo }),
            confirmLabel: t('privacy.deleteAccount'),
        });
        if (isConfirmed) {
            await deleteMember.submit({ id }, { onSuccess: closeScreen });
        }
    };

    return (
        <Screen title={t('privacy.deleteAccount')} subtitle={name}>
            <ScrollContent>
                <DeletionTerms />
                <AppButton
                    isDestructive
                    label={t('privacy.deleteAccount')}
                    mutation={deleteMember}
                    onPress={confirmDeletion}
                />
            </ScrollContent>
        </Screen>
    );
};

export default DeleteMemberScreen;
