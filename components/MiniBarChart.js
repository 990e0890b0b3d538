import Svg, { Rect } from 'react-native-svg';

import { colors } from '../theme';

const MIN_BAR_HEIGHT = 4;
const BAR_FRACTION = 0.66;

/** A decorative trend without axes. The last value is highlighted. */
export function MiniBarChart({ values, width, height }) {
  const maxValue = Math.max(...values, 1);
  const step = width / (values.length - 1 + BAR_FRACTION);
  return (
    <Svg width={width} height={height} aria-hidden>
      {values.map((value, index) => {
        const barHeight = Math.max((value / maxValue) * height, MIN_BAR_HEIGHT);
        const fill = index === values.length - 1 ? colors.primary : colors.primarySoft;
        return (
          <Rect
            key={index}
            x={index * step}
            y={height - barHeight}
            width={step * BAR_FRACTION}
            height={barHeight}
            rx={step / 4}
            fill={fill}
          />
        );
      })}
    </Svg>
  );
}
