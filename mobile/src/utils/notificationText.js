import { isMember } from '@kettlebook/domain';
import { formatShortDate, joinDetails } from './formatting';

/** @returns {{title: string, body: string}} The text of a row in the list, and of a push notification. */
export const describeNotification = ({ kind, details, memberName }, { user, gymTime }, t) => {
    if (kind === 'creditsExpiring') {
        return {
            title: t('notifications.member.creditsExpiring'),
            body: t('credits.expiringSoon', {
                count: details.count,
                date: formatShortDate(details.validUntil),
            }),
        };
    }
    if (kind === 'deletionRequested') {
        return { title: t('notifications.employee.deletionRequested'), body: memberName };
    }
    if (kind === 'timeOffAdded') {
        return {
            title: t('notifications.employee.timeOffAdded'),
            body: joinDetails(details.providerName, gymTime.formatInterval(details)),
        };
    }
    const time = gymTime.formatDateTime(details.start);
    return isMember(user)
        ? {
              title: t(`notifications.member.${kind}`),
              body: joinDetails(details.title ?? details.providerName, time),
          }
        : {
              title: t([`notifications.employee.${kind}`, `notifications.member.${kind}`]),
              body: joinDetails(memberName, details.title, time),
          };
};
