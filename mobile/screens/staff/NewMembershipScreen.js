import { createMembershipSchema, suggestNextMembership } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import MembershipFields from '../../components/clients/MembershipFields';
import FormScreen from '../../components/forms/FormScreen';
import { useCreateMembership } from '../../src/hooks/memberships';
import { useApiForm } from '../../src/hooks/useApiForm';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useToday } from '../../src/hooks/useGym';

const NewMembershipScreen = ({ route }) => {
    const { t } = useTranslation();
    const { member } = route.params;
    const today = useToday();
    const form = useApiForm({
        schema: createMembershipSchema,
        defaultValues: {
            memberId: member.id,
            notes: '',
            ...suggestNextMembership(member.memberships, today),
        },
        mutation: useCreateMembership(),
        onSuccess: useCloseScreen(),
    });

    return (
        <FormScreen
            form={form}
            title={t(member.membership ? 'membership.renew' : 'membership.add')}
            subtitle={member.name}>
            <MembershipFields isNew />
        </FormScreen>
    );
};

export default NewMembershipScreen;
