const NAME_FIELDS = ['name', 'firstName', 'lastName', 'planName'];
const PLACEHOLDER_PATTERN = /^(\p{Pd}+|\?+|n\/?a|nan|none|null|unknown|\\N|0000-00-00)$/iu;
// Pasted text carries these. Joiners are kept, because some scripts spell with them.
const INVISIBLE_PATTERN = /[\u200b\ufeff\p{Bidi_Control}]/gu;
// The apostrophe of the Dutch "'t Hart" and "'s-Gravesande" is part of the name.
const TEXT_PREFIX_PATTERN = /^'(?![st][ -])/;
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

export const normalizeText = text =>
    text.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim().normalize('NFC');

/** Removes what spreadsheets add to keep a cell as text: `="00412"` and `'00412`. */
const cleanCell = cell =>
    normalizeText(cell).replace(TEXT_FORMULA_PATTERN, '$1').replace(TEXT_PREFIX_PATTERN, '').trim();

export const isPlaceholder = text => PLACEHOLDER_PATTERN.test(text);

/**
 * @param {import('./columns.js').Column[]} columns
 * @returns {(cells: string[]) => Record<string, string>} Gives the text of each non-empty field.
 */
export const createCellReader = columns => {
    const importedColumns = columns
        .filter(column => column.field)
        .sort((first, second) => first.rank - second.rank);

    return cells => {
        const texts = {};
        for (const { index, field } of importedColumns) {
            const text = cleanCell(cells[index] ?? '');
            if (text && NAME_FIELDS.includes(field)) {
                // "Na" and "Null" are real names, not placeholders.
                texts[field] = text;
            } else if (text && !isPlaceholder(text)) {
                // NFKC converts full-width digits and letters.
                texts[field] ??= text.normalize('NFKC');
            }
        }
        return texts;
    };
};
