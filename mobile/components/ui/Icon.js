import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

/** Decorative: the enclosing control carries the label. `color` is a palette key or a colour. */
const Icon = ({ name, size = 20, color = 'muted' }) => {
    const { colors } = useTheme();
    return (
        <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
    );
};

export default Icon;
