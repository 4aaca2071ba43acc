import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';
import { CONTROL_RADIUS, SINGLE_LINE_MAX_FONT_SCALE, useThemedStyles } from '../../src/theme';

const MAX_SEARCH_LENGTH = 100;

const SearchField = ({ label, value, onChangeText }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useThemedStyles(createStyles);

    return (
        <Searchbar
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.muted}
            icon="magnify"
            clearIcon="close"
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
            maxLength={MAX_SEARCH_LENGTH}
            searchAccessibilityLabel={t('common.search')}
            clearAccessibilityLabel={t('common.clearSearch')}
            style={styles.field}
            inputStyle={styles.input}
        />
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        field: {
            backgroundColor: colors.card,
            borderColor: colors.fieldBorder,
            borderRadius: CONTROL_RADIUS,
            borderWidth: 1,
        },
        input: { color: colors.text, fontSize: 15, minHeight: 50, paddingLeft: 0 },
    });

export default SearchField;
