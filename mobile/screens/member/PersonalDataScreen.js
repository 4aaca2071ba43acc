import { useTranslation } from 'react-i18next';
import DeletionRequestCallout from '../../components/profile/DeletionRequestCallout';
import DeletionTerms from '../../components/profile/DeletionTerms';
import AppButton from '../../components/ui/AppButton';
import Card from '../../components/ui/Card';
import ConfirmButton from '../../components/ui/ConfirmButton';
import ItemSummary from '../../components/ui/ItemSummary';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SectionTitle from '../../components/ui/SectionTitle';
import {
    useRequestDeletion,
    useSavePersonalData,
    useWithdrawDeletionRequest,
} from '../../src/hooks/personalData';
import { useGym } from '../../src/hooks/useGym';

const PersonalDataScreen = () => {
    const { t } = useTranslation();
    const { user } = useGym();
    const saveData = useSavePersonalData();
    const requestDeletion = useRequestDeletion();
    const withdrawRequest = useWithdrawDeletionRequest();

    return (
        <Screen title={t('privacy.title')}>
            <ScrollContent>
                <Card>
                    <ItemSummary title={t('privacy.copyTitle')} subtitle={t('privacy.copyHint')} />
                    <AppButton
                        label={t('privacy.saveCopy')}
                        mutation={saveData}
                        onPress={saveData.submit}
                    />
                </Card>
                <SectionTitle title={t('privacy.deleteAccount')} />
                <DeletionTerms />
                <DeletionRequestCallout member={user} />
                {user.deletionRequestedAt ? (
                    <AppButton
                        variant="tonal"
                        label={t('privacy.withdraw')}
                        mutation={withdrawRequest}
                        onPress={withdrawRequest.submit}
                    />
                ) : (
                    <ConfirmButton
                        variant="tonal"
                        isDestructive
                        label={t('privacy.request')}
                        mutation={requestDeletion}
                        question={{
                            title: t('privacy.requestTitle'),
                            message: t('privacy.requestMessage'),
                            confirmLabel: t('privacy.sendRequest'),
                        }}
                    />
                )}
            </ScrollContent>
        </Screen>
    );
};

export default PersonalDataScreen;
