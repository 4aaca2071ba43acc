const ROWS = '(records?|rows?|members?|clients?|customers?)';

const TOTAL_LABEL_PATTERN = new RegExp(`^((grand |sub)?totals?|count|sum)( ${ROWS})?:?$`, 'i');
const FOOTER_TEXT_PATTERN = new RegExp(
    `^((grand |sub)?totals?|count|exported|generated|printed|report|source|end of|page \\d+|\\(?[\\d,.]+ ${ROWS})\\b|^(#|[-=_*]{3})`,
    'i',
);

/**
 * True for a totals row or one cell of report text. A member needs two cells, so no member is lost
 * to the second rule.
 */
export const isFooterRow = cells => {
    const [label, ...values] = cells.map(cell => cell.trim()).filter(Boolean);
    return values.length === 0
        ? FOOTER_TEXT_PATTERN.test(label)
        : TOTAL_LABEL_PATTERN.test(label) && values.every(value => /^[\d,. ]+$/.test(value));
};
