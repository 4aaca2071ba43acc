import { isClinician } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import ButtonRow from '../ui/ButtonRow';
import Card from '../ui/Card';
import RecordContent from './RecordContent';

const MedicalRecordCard = ({ record, member }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { user, gymTime } = useGym();
    const isEdited = record.version > 1;
    const openScreen = screen => navigation.navigate(screen, { record, member });

    return (
        <Card>
            <RecordContent content={record} subtitle={record.authorName} />
            {isEdited && (
                <AppText variant="bodySmall" color="muted">
                    {t('medical.editedBy', {
                        name: record.editorName,
                        time: gymTime.formatFullDateTime(record.editedAt),
                    })}
                </AppText>
            )}
            {isClinician(user) && (
                <ButtonRow>
                    <AppButton
                        variant="tonal"
                        isCompact
                        label={t('medical.edit')}
                        onPress={() => openScreen('MedicalRecordForm')}
                    />
                    {isEdited && (
                        <AppButton
                            variant="text"
                            isCompact
                            label={t('medical.versions')}
                            onPress={() => openScreen('RecordVersions')}
                        />
                    )}
                    <AppButton
                        variant="text"
                        isCompact
                        isDestructive
                        label={t('medical.retract')}
                        onPress={() => openScreen('RetractRecord')}
                    />
                </ButtonRow>
            )}
        </Card>
    );
};

export default MedicalRecordCard;
