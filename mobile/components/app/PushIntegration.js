import { usePushMessages, usePushedNotifications, useSessionReminders } from '../../src/hooks/push';

/** Mounted only if the entry point injected a PushService, and once a tap can navigate. */
const PushIntegration = () => {
    usePushMessages();
    usePushedNotifications();
    useSessionReminders();
    return null;
};

export default PushIntegration;
