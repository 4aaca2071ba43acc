import { useTranslation } from 'react-i18next';
import DateTimeField from './DateTimeField';
import FieldRow from './FieldRow';

const TimeRangeFields = ({ namePrefix = '' }) => {
    const { t } = useTranslation();

    return (
        <FieldRow minFieldWidth={100}>
            <DateTimeField name={`${namePrefix}startTime`} mode="time" label={t('common.from')} />
            <DateTimeField
                name={`${namePrefix}endTime`}
                mode="time"
                isEndTime
                label={t('common.to')}
            />
        </FieldRow>
    );
};

export default TimeRangeFields;
