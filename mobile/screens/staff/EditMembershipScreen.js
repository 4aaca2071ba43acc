import { editMembershipSchema } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import MembershipFields from '../../components/clients/MembershipFields';
import MembershipSummary from '../../components/clients/MembershipSummary';
import ChoiceField from '../../components/forms/ChoiceField';
import FormScreen from '../../components/forms/FormScreen';
import NewerVersionCard from '../../components/forms/NewerVersionCard';
import { createTranslatedOptions } from '../../src/forms/translatedOptions';
import { useUpdateMembership } from '../../src/hooks/memberships';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useEditVersion } from '../../src/hooks/useEditVersion';

const EDITABLE_STATUSES = ['active', 'cancelled'];

const EditMembershipScreen = ({ route }) => {
    const { t } = useTranslation();
    const { member, membership } = route.params;
    const { id, planName, startDate, endDate, notes, status } = membership;
    const updateMembership = useUpdateMembership();
    const { version, newerRecord } = useEditVersion(membership, updateMembership);
    const form = useApiForm({
        schema: editMembershipSchema,
        defaultValues: {
            id,
            version,
            planName,
            startDate,
            endDate,
            notes: notes ?? '',
            status: status === 'cancelled' ? status : 'active',
        },
        mutation: updateMembership,
        toVariables: (allValues, changedValues) => ({ ...changedValues, id, version }),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen form={form} title={t('membership.edit')} subtitle={member.name}>
            <MembershipFields />
            <ChoiceField
                name="status"
                label={t('bookings.status')}
                options={createTranslatedOptions(EDITABLE_STATUSES, 'membership.status', t)}
            />
            {newerRecord && (
                <NewerVersionCard>
                    <MembershipSummary membership={newerRecord} />
                </NewerVersionCard>
            )}
        </FormScreen>
    );
};

export default EditMembershipScreen;
