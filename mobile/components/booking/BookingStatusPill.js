import { useTranslation } from 'react-i18next';
import Pill from '../ui/Pill';

const TONES_BY_STATUS = {
    tentative: 'warning',
    confirmed: 'success',
    attended: 'info',
    no_show: 'error',
    cancelled: 'muted',
};

const BookingStatusPill = ({ status }) => {
    const { t } = useTranslation();
    return <Pill label={t(`sessions.status.${status}`)} tone={TONES_BY_STATUS[status]} />;
};

export default BookingStatusPill;
