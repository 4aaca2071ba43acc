import EqualColumns from '../ui/EqualColumns';
import DateTimeField from './DateTimeField';
import StartDateField from './StartDateField';

/** `start` and `end` are each `{name, label}`. The end follows the start unless `isEndFixed`. */
const DateRangeFields = ({ start, end, isEndFixed = false }) => (
    <EqualColumns>
        {isEndFixed ? (
            <DateTimeField {...start} />
        ) : (
            <StartDateField {...start} endName={end.name} />
        )}
        <DateTimeField {...end} />
    </EqualColumns>
);

export default DateRangeFields;
