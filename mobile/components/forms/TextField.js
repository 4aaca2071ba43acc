import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { CONTROL_RADIUS, useThemedStyles } from '../../src/theme';
import FieldFrame from './FieldFrame';

/** Bound to the field `name` of the enclosing form. Also takes Paper's TextInput props. */
const TextField = ({ name, label, hint, isOptional, ...inputProps }) => {
    const styles = useThemedStyles(createStyles);
    const { field, fieldState } = useController({ name });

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
                style={[styles.input, !inputProps.multiline && styles.singleLine]}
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
        singleLine: { height: 52 },
        multilineContent: { minHeight: 112, paddingBottom: 12, paddingTop: 12 },
        outline: { borderRadius: CONTROL_RADIUS },
    });

export default TextField;
