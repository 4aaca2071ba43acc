import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useGym } from '../../src/hooks/useGym';
import { displayToast } from '../../src/store/feedbackStore';
import { MIN_TOUCH_SIZE } from '../../src/theme';
import { formatDate } from '../../src/utils/formatting';
import DetailRow from '../ui/DetailRow';

const toMailtoUrl = email => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

const ContactLink = ({ url, ...rowProps }) => {
    const { t } = useTranslation();
    const openUrl = () => Linking.openURL(url).catch(() => displayToast(t('common.noAppForLink')));

    return (
        <TouchableRipple role="link" onPress={openUrl} style={styles.link}>
            <DetailRow {...rowProps} color="primary" />
        </TouchableRipple>
    );
};

/** Another user's e-mail address and phone number open the phone's mail app and dialer. */
const ContactDetails = ({ user }) => {
    const { t } = useTranslation();
    const ContactRow = useGym().user.id === user.id ? DetailRow : ContactLink;

    return (
        <>
            {user.email ? (
                <ContactRow icon="email-outline" text={user.email} url={toMailtoUrl(user.email)} />
            ) : null}
            {user.phone ? (
                <ContactRow
                    icon="phone-outline"
                    text={formatIncompletePhoneNumber(user.phone)}
                    url={`tel:${user.phone}`}
                />
            ) : null}
            {user.dob ? (
                <DetailRow
                    icon="cake-variant-outline"
                    text={t('profile.bornOn', { date: formatDate(user.dob) })}
                />
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    link: { justifyContent: 'center', marginVertical: -6, minHeight: MIN_TOUCH_SIZE },
});

export default ContactDetails;
