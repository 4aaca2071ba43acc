const PATTERNS_BY_TYPE = {
    id: /^[\da-f]{8}-[\da-f-]{27}$/,
    date: /^\d{4}-\d\d-\d\d$/,
    instant: /^\d{4}-\d\d-\d\dT/,
    time: /^\d\d:\d\d$/,
};

/** Values that no field of the type accepts. `any` applies to every type. */
export const INVALID_VALUES = {
    any: ['a\0b', [1, 2], { toString: 1 }],
    id: [42],
    date: ['2027-02-30', '0000-01-01', 'infinity'],
    instant: [
        '2027-02-30T10:00:00Z',
        '2027-03-04T10:00:00+99:99',
        '+275760-09-13T00:00:00Z',
        1e308,
    ],
    time: ['24:01', '09:60', 900],
    number: [-1e308, 2 ** 63, '9'.repeat(400), 1.5],
    boolean: [2],
    array: [42],
};

/** Values that a field of the type may accept, so that they reach the controller and PostgreSQL. */
export const EXTREME_VALUES = {
    any: [undefined, null, ''],
    id: ['FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
    date: ['1900-01-01', '2199-12-31'],
    instant: ['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59'],
    time: ['00:00', '24:00'],
    number: [0, 10000, 2 ** 31, Number.MAX_SAFE_INTEGER],
    array: [[]],
    text: [
        '\udc00@example.com',
        'embedded\0@example.com',
        '%_\\\'"{}$1',
        '\u0301\u200b\u202e',
        '\ufdfa'.repeat(100),
        '9'.repeat(40),
        'x'.repeat(10000),
    ],
};

const inferType = value => {
    if (typeof value === 'string') {
        return (
            Object.keys(PATTERNS_BY_TYPE).find(type => PATTERNS_BY_TYPE[type].test(value)) ?? 'text'
        );
    }
    return Array.isArray(value) ? 'array' : typeof value;
};

/** Copies of the object or array `input`, each with one value, at any depth, from `valuesByType`. */
export const listVariants = (input, valuesByType) =>
    Object.entries(input).flatMap(([key, validValue]) => {
        const replacements = [
            ...valuesByType.any,
            ...(valuesByType[inferType(validValue)] ?? []),
            ...(typeof validValue === 'object' ? listVariants(validValue, valuesByType) : []),
        ];
        return replacements.map(value =>
            Array.isArray(input) ? input.with(Number(key), value) : { ...input, [key]: value },
        );
    });
