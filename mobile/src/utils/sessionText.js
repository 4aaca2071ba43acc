import { joinDetails } from './formatting';

/** @param {{title?: ?string, provider: ?object}} session A booking, group window or selected slot. */
export const getSessionTitle = session => session.title ?? session.provider.name;

export const getSessionSubtitle = (session, t) =>
    session.title
        ? joinDetails(t('sessions.type.group'), session.provider?.name)
        : joinDetails(t('sessions.type.trainer'), t(`roles.${session.provider.role}`));
