import { getCancelDeadline, isPastCancelDeadline } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useNow } from '../store/clockStore';
import { requestConfirmation } from '../store/feedbackStore';
import { useGym } from './useGym';
import { useJoinWaitlist } from './waitlist';

/** A mutation whose `submit(member)` explains the waitlist's terms first. A member omits `member`. */
export const useWaitlistPrompt = groupWindow => {
    const { t } = useTranslation();
    const { settings, gymTime } = useGym();
    const isPastDeadline = isPastCancelDeadline(groupWindow, settings, useNow());
    const joinWaitlist = useJoinWaitlist();

    const confirmAndJoin = async member => {
        const isConfirmed = await requestConfirmation({
            title: member ? t('waitlist.addTitle', { name: member.name }) : t('waitlist.joinTitle'),
            message: t(isPastDeadline ? 'waitlist.joinLateMessage' : 'waitlist.joinMessage', {
                deadline: gymTime.formatDateTime(getCancelDeadline(groupWindow, settings)),
            }),
            confirmLabel: t(member ? 'waitlist.add' : 'waitlist.join'),
            isDestructive: false,
        });
        if (isConfirmed) {
            await joinWaitlist.submit({ id: groupWindow.id, memberId: member?.id });
        }
    };

    return { ...joinWaitlist, submit: confirmAndJoin };
};
