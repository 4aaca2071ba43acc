import { useTranslation } from 'react-i18next';
import EqualColumns from '../ui/EqualColumns';
import DateTimeField from './DateTimeField';

const TimeRangeFields = ({ namePrefix = '', onStartChange }) => {
    const { t } = useTranslation();

    return (
        <EqualColumns minColumnWidth={100}>
            <DateTimeField
                name={`${namePrefix}startTime`}
                mode="time"
                label={t('common.from')}
                onChange={onStartChange}
            />
            <DateTimeField
                name={`${namePrefix}endTime`}
                mode="time"
                isEndTime
                label={t('common.to')}
            />
        </EqualColumns>
    );
};

export default TimeRangeFields;
