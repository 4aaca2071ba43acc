import { useTranslation } from 'react-i18next';
import RecordContent from '../../components/medical/RecordContent';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SectionTitle from '../../components/ui/SectionTitle';
import { useRecordVersions } from '../../src/hooks/medical';
import { useGym } from '../../src/hooks/useGym';

const RecordVersionsScreen = ({ route }) => {
    const { t } = useTranslation();
    const { gymTime } = useGym();
    const { record, member } = route.params;
    const versionsQuery = useRecordVersions(record.id);

    const renderVersion = content => (
        <Column key={content.version} gap={8}>
            <SectionTitle title={t('medical.version', { version: content.version })} />
            <Card>
                <RecordContent
                    content={content}
                    subtitle={t('medical.savedBy', {
                        name: content.editorName,
                        time: gymTime.formatFullDateTime(content.editedAt),
                    })}
                />
            </Card>
        </Column>
    );

    return (
        <Screen title={t('medical.versions')} subtitle={member.name}>
            <ScrollContent>
                <QueryContent query={versionsQuery}>
                    {versions => versions.map(renderVersion)}
                </QueryContent>
            </ScrollContent>
        </Screen>
    );
};

export default RecordVersionsScreen;
