import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Rect } from 'react-native-svg';

import { Touchable } from '../../components/Touchable';
import { colors, layout } from '../../theme';

export const PLOT_HEIGHT = 124;

const GRID_LINE_YS = [0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5];
const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 44;
const MAX_BAR_RADIUS = 8;
// A period without sales keeps a mark on the axis.
const MIN_BAR_HEIGHT = 2;
const DRAG_THRESHOLD = 8;

/** Draws `{ key, fraction, label }` bars. Each is a button; a drag reaches those that are narrower than a finger. */
export function ChartPlot({ bars, selectedIndex, onSelect }) {
  const [width, setWidth] = useState(0);
  const step = width / bars.length;
  const barWidth = Math.min(step * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .runOnJS(true)
    .onUpdate(({ x }) => onSelect(Math.min(Math.max(Math.floor(x / step), 0), bars.length - 1)));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={PLOT_HEIGHT} aria-hidden>
          {GRID_LINE_YS.map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.cardBorder} />
          ))}
          {bars.map(({ key, fraction }, index) => {
            const height = Math.max(fraction * PLOT_HEIGHT, MIN_BAR_HEIGHT);
            return (
              <Rect
                key={key}
                x={(index + 0.5) * step - barWidth / 2}
                y={PLOT_HEIGHT - height}
                width={barWidth}
                height={height}
                rx={Math.min(barWidth / 3, height / 2, MAX_BAR_RADIUS)}
                fill={index === selectedIndex ? colors.primary : colors.primarySoft}
              />
            );
          })}
        </Svg>
        <View style={styles.targets}>
          {bars.map(({ key, label }, index) => (
            <Touchable key={key} label={label} onPress={() => onSelect(index)} style={layout.fill} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  targets: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
});
