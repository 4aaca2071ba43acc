import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TextInput } from 'react-native-paper';
import { CONTROL_RADIUS, useThemedStyles } from '../../src/theme';
import FieldFrame from './FieldFrame';

const MAX_FONT_SCALE = 2;
const LINE_HEIGHT = 24;
const VERTICAL_PADDING = 14;

/** Bound to the field `name` of the enclosing form. Also takes Paper's TextInput props. */
const TextField = ({ name, label, hint, isOptional, ...inputProps }) => {
    const styles = useThemedStyles(createStyles);
    const { field, fieldState } = useController({ name });
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const height = LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING;

    return (
        <FieldFrame label={label} hint={hint} isOptional={isOptional} error={fieldState.error}>
            <TextInput
                ref={field.ref}
                mode="outlined"
                aria-label={label}
                value={String(field.value ?? '')}
                onChangeText={text => field.onChange(text)}
                onBlur={field.onBlur}
                error={fieldState.invalid}
                style={[styles.input, !inputProps.multiline && { height }]}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                contentStyle={inputProps.multiline && styles.multilineContent}
                outlineStyle={styles.outline}
                {...inputProps}
            />
        </FieldFrame>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        input: { backgroundColor: colors.card },
        multilineContent: { minHeight: 112, paddingBottom: 12, paddingTop: 12 },
        outline: { borderRadius: CONTROL_RADIUS },
    });

export default TextField;
