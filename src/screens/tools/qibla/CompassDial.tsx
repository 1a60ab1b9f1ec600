import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { getCirclePoint } from '../../../ui/geometry';
import { Text } from '../../../ui/Text';
import { DialFace, type DialFaceProps, RING_RADIUS, VIEW_BOX_SIZE } from './DialFace';
import { KaabaMarker } from './KaabaMarker';

const CARDINALS = ['north', 'east', 'south', 'west'] as const;
const CARDINAL_RADIUS = 90;
const MARKER_SIZE = 52;

/** Turns against `heading`. Labels are positioned by transforms, which a right-to-left layout does not mirror. */
export const CompassDial = memo(function CompassDial({
  heading,
  ...faceProps
}: DialFaceProps & { heading: Animated.Value }) {
  const { t } = useTranslation('tools');
  const scale = faceProps.size / VIEW_BOX_SIZE;
  const dialRotation = heading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] });
  const counterRotation = heading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] });

  function renderUpright(content: ReactNode, radius: number, degrees: number) {
    const { x, y } = getCirclePoint(0, radius * scale, degrees / 360);
    const transform = [{ translateX: x }, { translateY: y }, { rotate: counterRotation }];
    return (
      <Animated.View key={degrees} style={[StyleSheet.absoluteFill, styles.centered, { transform }]}>
        {content}
      </Animated.View>
    );
  }

  return (
    <Animated.View testID="compass-dial" aria-hidden style={{ transform: [{ rotate: dialRotation }] }}>
      <DialFace {...faceProps} />
      {CARDINALS.map((cardinal, index) =>
        renderUpright(
          <Text testID={`compass-${cardinal}`} variant="label" size={14 * scale} maxScale={1}>
            {t(`qibla.cardinals.${cardinal}`)}
          </Text>,
          CARDINAL_RADIUS,
          index * 90,
        ),
      )}
      {renderUpright(<KaabaMarker size={MARKER_SIZE * scale} />, RING_RADIUS, faceProps.bearing)}
    </Animated.View>
  );
});

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
