export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DEFAULT_RULE = { startTime: '09:00', endTime: '17:00', slotMinutes: 60 };

export const toRuleValues = ({ weekday, startTime, endTime, slotMinutes }) => ({
    weekday,
    startTime,
    endTime,
    slotMinutes,
});

/** A day's first shift is 09:00 to 17:00. A further one starts where the previous one ends. */
export const createNextRule = (rules, weekday) => {
    const previousRule = rules.filter(rule => rule.weekday === weekday).at(-1);
    return previousRule
        ? { ...previousRule, startTime: previousRule.endTime, endTime: '' }
        : { ...DEFAULT_RULE, weekday };
};

/** Replaces the rules of `targetWeekdays` with copies of those of `sourceWeekday`. */
export const copyRules = (rules, sourceWeekday, targetWeekdays) => {
    const sourceRules = rules.filter(rule => rule.weekday === sourceWeekday);
    return [
        ...rules.filter(rule => !targetWeekdays.includes(rule.weekday)),
        ...targetWeekdays.flatMap(weekday => sourceRules.map(rule => ({ ...rule, weekday }))),
    ];
};

export const describeShifts = (shifts, t) =>
    shifts.map(({ startTime, endTime }) => `${startTime}–${endTime}`).join(', ') ||
    t('hours.notWorking');
