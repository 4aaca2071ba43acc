import { useTranslation } from 'react-i18next';
import DeletionTerms from '../../components/profile/DeletionTerms';
import ConfirmButton from '../../components/ui/ConfirmButton';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { useDeleteMember } from '../../src/hooks/personalData';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';

const DeleteMemberScreen = ({ route }) => {
    const { t } = useTranslation();
    const { id, name, memberNo } = route.params.member;
    const deleteMember = useDeleteMember();
    const closeScreen = useCloseScreen();

    return (
        <Screen title={t('privacy.deleteAccount')} subtitle={name}>
            <ScrollContent>
                <DeletionTerms />
                <ConfirmButton
                    isDestructive
                    label={t('privacy.deleteAccount')}
                    mutation={deleteMember}
                    variables={{ id }}
                    question={{
                        title: t('privacy.deleteTitle', { name }),
                        message: t('privacy.deleteMessage', { memberNo }),
                    }}
                    onSuccess={closeScreen}
                />
            </ScrollContent>
        </Screen>
    );
};

export default DeleteMemberScreen;
