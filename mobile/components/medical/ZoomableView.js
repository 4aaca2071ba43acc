import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;

const ZoomableView = ({ children }) => {
    const scale = useSharedValue(1);
    const offset = useSharedValue({ x: 0, y: 0 });

    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
        scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
    });
    const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
        const { x, y } = offset.value;
        offset.value = scale.value > 1 ? { x: x + changeX, y: y + changeY } : { x: 0, y: 0 };
    });
    const transformStyle = useAnimatedStyle(
        () => ({
            transform: [
                { translateX: offset.value.x },
                { translateY: offset.value.y },
                { scale: scale.value },
            ],
        }),
        [offset, scale],
    );

    return (
        <GestureHandlerRootView style={styles.viewport}>
            <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
                <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    content: { flex: 1 },
});

export default ZoomableView;
