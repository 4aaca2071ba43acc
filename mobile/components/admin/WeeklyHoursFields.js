import { hasOverlappingRules } from '@kettlebook/domain';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { WEEKDAYS_FROM_MONDAY, copyRules, createNextRule } from '../../src/forms/weeklyHours';
import Column from '../ui/Column';
import CopyHoursSheet from './CopyHoursSheet';
import WeekdayHoursCard from './WeekdayHoursCard';

const WeeklyHoursFields = () => {
    const { fields, append, remove, replace } = useFieldArray({ name: 'rules' });
    const rules = useWatch({ name: 'rules' });
    const { errors } = useFormState();
    const [expandedWeekday, setExpandedWeekday] = useState(null);
    const [copiedWeekday, setCopiedWeekday] = useState(null);

    const copyToWeekdays = targetWeekdays => {
        replace(copyRules(rules, copiedWeekday, targetWeekdays));
        setCopiedWeekday(null);
    };

    const renderWeekday = weekday => {
        const shifts = fields
            .map((field, index) => ({ ...field, ...rules[index], key: field.id, index }))
            .filter(shift => shift.weekday === weekday);
        const hasError =
            hasOverlappingRules(shifts) || shifts.some(({ index }) => errors.rules?.[index]);
        return (
            <WeekdayHoursCard
                key={weekday}
                weekday={weekday}
                shifts={shifts}
                isExpanded={weekday === expandedWeekday || hasError}
                onToggle={() => setExpandedWeekday(weekday === expandedWeekday ? null : weekday)}
                onAdd={() => append(createNextRule(rules, weekday), { shouldFocus: false })}
                onRemove={remove}
                onCopy={() => setCopiedWeekday(weekday)}
            />
        );
    };

    return (
        <Column gap={8}>
            {WEEKDAYS_FROM_MONDAY.map(renderWeekday)}
            {copiedWeekday !== null && (
                <CopyHoursSheet
                    sourceWeekday={copiedWeekday}
                    onCopy={copyToWeekdays}
                    onClose={() => setCopiedWeekday(null)}
                />
            )}
        </Column>
    );
};

export default WeeklyHoursFields;
