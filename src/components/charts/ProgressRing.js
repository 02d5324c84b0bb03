import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Text } from '../base/Text';
import { getProgressProps, toProgressPercent } from './progress';

/** A ring named `label`, filled to `value` out of `max`, around `text` and a `caption`. */
export function ProgressRing({
  label,
  value,
  max = 100,
  text,
  caption,
  size = 84,
  isOnHeader = false,
}) {
  const { colors } = useTheme();
  const percent = toProgressPercent(value, max);
  const strokeWidth = Math.round(size / 10);
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = {
    cx: center,
    cy: center,
    r: ringRadius,
    strokeWidth,
    fill: 'none',
  };
  // The longer the text, the smaller the font, so that "87.5%" and "12/14" fit inside the ring.
  const fontSize = Math.min(23, size * (text.length > 3 ? 0.22 : 0.26));
  return (
    <View
      {...getProgressProps(label, percent)}
      aria-valuetext={text}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle
            {...circle}
            stroke={isOnHeader ? colors.headerTrack : colors.divider}
          />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={isOnHeader ? colors.onHeader : colors.primary}
              strokeLinecap="round"
              strokeDasharray={`${(circumference * percent) / 100} ${circumference}`}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="figure"
        color={isOnHeader ? 'onHeader' : 'text'}
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {text}
      </Text>
      {caption ? (
        <Text variant="caption" allowFontScaling={false}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
