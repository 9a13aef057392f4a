import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Limits a translation so that content at `scale` still covers a view of `size`. */
function clampOffset({ x, y }, size, scale) {
  'worklet';
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/**
 * Zooms its children on a pinch or a double tap, and pans them while zoomed.
 *
 * @param {(offset: 1 | -1) => void} props.onSwipe Called while not zoomed: 1 for a swipe to the left.
 */
export default function ZoomableView({ onSwipe, children }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const panStartScale = useSharedValue(1);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      if (scale.get() === 1) offset.set({ x: 0, y: 0 });
      scale.set(withTiming(scale.get() === 1 ? DOUBLE_TAP_SCALE : 1));
    });
  const pan = Gesture.Pan()
    .onStart(() => panStartScale.set(scale.get()))
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set(clampOffset({ x: x + changeX, y: y + changeY }, size.get(), scale.get()));
    })
    .onEnd(({ translationX }) => {
      const isZoomed = panStartScale.get() > 1 || scale.get() > 1;
      if (isZoomed || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get(), size.get(), scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
