/** A picker and a clock show the midnight that ends a day as 00:00; the API takes 24:00. */
export const toEndTime = time => (time === '00:00' ? '24:00' : time);

export const toClockTime = time => (time === '24:00' ? '00:00' : time);
