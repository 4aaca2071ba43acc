/** Options for a choice, each labelled by the translation of `keyPrefix.value`. */
export const createTranslatedOptions = (values, keyPrefix, t) =>
    values.map(value => ({ value, label: t(`${keyPrefix}.${value}`) }));
