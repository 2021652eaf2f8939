import { FACE_FRAME_COLORS } from '@lintel/theme';
import type { Rectangle } from '@lintel/vision';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanFace from 'lucide-react-native/icons/scan-face';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import type { FrameState } from '../../services/capture';
import { RADIUS, SPACING } from '../../themes';
import { Tag } from '../feedback/Tag';

const STROKE_WIDTH = 8;
const CORNER_RADIUS = 32;
const COLOR_TRANSITION = { duration: 100 };
const ICONS = { searching: ScanFace, checking: Hourglass, accepted: Check, rejected: X };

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
  const corners = [styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight];
  return (
    <Animated.View testID="face-frame" style={[styles.frame, positionStyle]}>
      {corners.map((corner, index) => (
        <Animated.View key={index} style={[styles.corner, corner, colorStyle]} />
      ))}
      <View style={[styles.label, { backgroundColor: color }]}>
        <Tag icon={ICONS[state]} color="onAccent" label={t(`kiosk.frame.${state}`)} />
      </View>
    </Animated.View>
  );
}

const TOP = { top: 0, borderTopWidth: STROKE_WIDTH };
const BOTTOM = { bottom: 0, borderBottomWidth: STROKE_WIDTH };
const LEFT = { left: 0, borderLeftWidth: STROKE_WIDTH };
const RIGHT = { right: 0, borderRightWidth: STROKE_WIDTH };

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, alignItems: 'center', pointerEvents: 'none' },
  corner: { position: 'absolute', width: '22%', height: '22%' },
  topLeft: { ...TOP, ...LEFT, borderTopLeftRadius: CORNER_RADIUS },
  topRight: { ...TOP, ...RIGHT, borderTopRightRadius: CORNER_RADIUS },
  bottomLeft: { ...BOTTOM, ...LEFT, borderBottomLeftRadius: CORNER_RADIUS },
  bottomRight: { ...BOTTOM, ...RIGHT, borderBottomRightRadius: CORNER_RADIUS },
  label: {
    marginTop: -10,
    paddingHorizontal: 12,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
});
