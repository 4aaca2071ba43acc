import { usePushMessages, usePushedNotifications, useSessionReminders } from '../../src/hooks/push';

/** Mounted only if the entry point injected a PushService. */
const PushIntegration = () => {
    usePushMessages();
    usePushedNotifications();
    useSessionReminders();
    return null;
};

export default PushIntegration;
