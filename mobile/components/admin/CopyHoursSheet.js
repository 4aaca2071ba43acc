import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS_FROM_MONDAY } from '../../src/forms/weeklyHours';
import { formatWeekday } from '../../src/utils/formatting';
import CheckRow from '../forms/CheckRow';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Sheet from '../ui/Sheet';

const CopyHoursSheet = ({ sourceWeekday, onCopy, onClose }) => {
    const { t } = useTranslation();
    const [targetWeekdays, setTargetWeekdays] = useState([]);

    const toggleWeekday = (weekday, isChecked) =>
        setTargetWeekdays(
            isChecked
                ? [...targetWeekdays, weekday]
                : targetWeekdays.filter(target => target !== weekday),
        );

    return (
        <Sheet title={t('hours.copy')} onClose={onClose}>
            <AppText color="muted">
                {t('hours.copyHint', { day: formatWeekday(sourceWeekday) })}
            </AppText>
            <Column gap={0}>
                {WEEKDAYS_FROM_MONDAY.filter(weekday => weekday !== sourceWeekday).map(weekday => (
                    <CheckRow
                        key={weekday}
                        label={formatWeekday(weekday)}
                        isChecked={targetWeekdays.includes(weekday)}
                        onChange={isChecked => toggleWeekday(weekday, isChecked)}
                    />
                ))}
            </Column>
            <AppButton
                label={t('hours.applyCopy')}
                disabled={targetWeekdays.length === 0}
                onPress={() => onCopy(targetWeekdays)}
            />
        </Sheet>
    );
};

export default CopyHoursSheet;
