import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Longer than Android's double-tap timeout of 300 ms.
const GUARD_DURATION_MS = 450;

/**
 * Blocks touches on its parent briefly after it mounts; change its `key` when the layout changes. The
 * second tap of a double tap would otherwise answer a dialog, or act on the next row of a list.
 */
const DoubleTapGuard = () => {
    const [isActive, setIsActive] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
        return () => clearTimeout(timer);
    }, []);

    // Without collapsable={false}, a view that draws nothing is flattened and receives no touch.
    return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};

export default DoubleTapGuard;
