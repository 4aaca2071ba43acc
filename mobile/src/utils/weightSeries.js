import { countDays } from '@kettlebook/domain';

const MIN_AXIS_PADDING_KG = 1;

const roundToHundredths = number => Math.round(number * 100) / 100;

/**
 * @param {{date: string, weightKg: number}[]} weights At least one, oldest first.
 * @returns The last weight of each date, placed by `dayOffset`, and an axis that is never flat.
 */
export const createWeightSeries = weights => {
    const [first] = weights;
    const weightsByDate = new Map(weights.map(({ date, weightKg }) => [date, weightKg]));
    const values = [...weightsByDate.values()];

    return {
        points: Array.from(weightsByDate, ([date, weightKg]) => ({
            dayOffset: countDays(first.date, date) - 1,
            weightKg,
        })),
        firstDate: first.date,
        latestKg: values.at(-1),
        changeKg: roundToHundredths(values.at(-1) - first.weightKg),
        axisRange: {
            min: Math.floor(Math.min(...values) - MIN_AXIS_PADDING_KG),
            max: Math.ceil(Math.max(...values) + MIN_AXIS_PADDING_KG),
        },
    };
};
