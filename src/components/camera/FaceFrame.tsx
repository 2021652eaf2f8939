import { FACE_FRAME_COLORS, LIGHT_PALETTE } from '@lintel/theme';
import type { Rectangle } from '@lintel/vision';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanFace from 'lucide-react-native/icons/scan-face';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import type { FrameState } from '../../services/capture';
import { RADIUS, SPACING } from '../../themes';
import { Tag } from '../feedback/Tag';

const STROKE_WIDTH = 8;
/** A dark edge keeps the stroke visible on a wall of its own colour. */
const OUTLINE_WIDTH = 3;
const CORNER_RADIUS = 32;
const CORNER_SIZE = '20%';
const COLOR_TRANSITION = { duration: 100 };
const ICONS = { searching: ScanFace, checking: Hourglass, accepted: Check, rejected: X };

/** The four corner brackets, with a stroke that is wider by `spread` on both edges. */
function createCorners(spread: number): ViewStyle[] {
  const [width, radius] = [STROKE_WIDTH + 2 * spread, CORNER_RADIUS + spread];
  const top = { top: -spread, borderTopWidth: width };
  const bottom = { bottom: -spread, borderBottomWidth: width };
  const left = { left: -spread, borderLeftWidth: width };
  const right = { right: -spread, borderRightWidth: width };
  return [
    { ...top, ...left, borderTopLeftRadius: radius },
    { ...top, ...right, borderTopRightRadius: radius },
    { ...bottom, ...left, borderBottomLeftRadius: radius },
    { ...bottom, ...right, borderBottomRightRadius: radius },
  ].map(corner => ({ ...corner, position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE }));
}

const STROKE_CORNERS = createCorners(0);
const OUTLINE_CORNERS = createCorners(OUTLINE_WIDTH);

interface FaceFrameProps {
  state: FrameState;
  /** In the parent's coordinates. */
  rectangle: SharedValue<Rectangle>;
}

export function FaceFrame({ state, rectangle }: FaceFrameProps): ReactElement {
  const { t } = useTranslation();
  const color = FACE_FRAME_COLORS[state];
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = rectangle.get();
    return { width, height, transform: [{ translateX: x }, { translateY: y }] };
  }, [rectangle]);
  const colorStyle = useAnimatedStyle(
    () => ({ borderColor: withTiming(color, COLOR_TRANSITION) }),
    [color],
  );
  return (
    <Animated.View testID="face-frame" style={[styles.frame, positionStyle]}>
      {OUTLINE_CORNERS.map((corner, index) => (
        <View key={index} style={[corner, styles.outline]} />
      ))}
      {STROKE_CORNERS.map((corner, index) => (
        <Animated.View key={index} testID="face-frame-corner" style={[corner, colorStyle]} />
      ))}
      <View style={[styles.label, { backgroundColor: color }]}>
        <Tag icon={ICONS[state]} color="onAccent" label={t(`kiosk.frame.${state}`)} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, alignItems: 'center', pointerEvents: 'none' },
  outline: { borderColor: LIGHT_PALETTE.scrim },
  label: {
    marginTop: -10,
    paddingHorizontal: 12,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
});
