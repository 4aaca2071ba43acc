// The family name selects the weight. With `fontWeight` also set, a phone picks another font file.
const createFont = fontFamily => ({ fontFamily, letterSpacing: 0 });

export const FONTS = {
    regular: createFont('Inter-Regular'),
    medium: createFont('Inter-Medium'),
    semiBold: createFont('Inter-SemiBold'),
    bold: createFont('Inter-Bold'),
};

const createVariant = (font, fontSize, lineHeight) => ({ ...font, fontSize, lineHeight });

/** Paper's `variant` names. */
export const TYPE_SCALE = {
    default: FONTS.regular,
    headlineMedium: createVariant(FONTS.bold, 28, 34),
    headlineSmall: createVariant(FONTS.bold, 22, 28),
    titleLarge: createVariant(FONTS.semiBold, 20, 26),
    titleMedium: createVariant(FONTS.semiBold, 16, 22),
    titleSmall: createVariant(FONTS.medium, 15, 21),
    bodyLarge: createVariant(FONTS.regular, 16, 22),
    bodyMedium: createVariant(FONTS.regular, 15, 21),
    bodySmall: createVariant(FONTS.regular, 13, 18),
    labelLarge: createVariant(FONTS.semiBold, 15, 20),
    labelMedium: createVariant(FONTS.medium, 13, 18),
    labelSmall: createVariant(FONTS.semiBold, 12, 16),
};
