import { isMember } from '@kettlebook/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchClients } from '../api/users';
import { requestConfirmation } from '../store/feedbackStore';
import { RequestError } from '../utils/requestError';

const findMemberByPhone = async phone =>
    (await fetchClients({ q: phone })).items.find(client => client.phone === phone);

/** Wraps `createUser`: asks before adding a member with another's phone number, which a family may share. */
export const useDuplicateMemberPrompt = createUser => {
    const { t } = useTranslation();
    // A retry is not checked again, because it could find the member that its first attempt created.
    const checkedKeyRef = useRef(null);

    const confirmDuplicate = ({ name, memberNo }) =>
        requestConfirmation({
            title: t('clients.duplicateTitle'),
            message: t('clients.duplicateMessage', { name, memberNo }),
            confirmLabel: t('clients.addAnyway'),
            dismissLabel: t('common.keepEditing'),
            isDestructive: false,
        });

    return async (user, options) => {
        const needsCheck = isMember(user) && options.idempotencyKey !== checkedKeyRef.current;
        const existingMember = needsCheck && (await findMemberByPhone(user.phone));
        if (existingMember && !(await confirmDuplicate(existingMember))) {
            throw new RequestError('ABORTED');
        }
        checkedKeyRef.current = options.idempotencyKey;
        return createUser(user, options);
    };
};
