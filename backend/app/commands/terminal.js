// Control characters move the cursor or start escape sequences; the others break or reorder a line.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;
const MAX_QUOTED_LENGTH = 100;

const escapeTerminalText = text =>
    text.replace(
        UNSAFE_CHARACTER_PATTERN,
        character => `\\u${character.codePointAt(0).toString(16).padStart(4, '0')}`,
    );

export const printLine = text => console.log(escapeTerminalText(text));

export const printError = text => console.error(escapeTerminalText(text));

export const quoteText = text =>
    `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;

const numberFormat = new Intl.NumberFormat('en');

export const formatCount = (count, noun) =>
    `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
