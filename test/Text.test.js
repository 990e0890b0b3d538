import { render, screen } from '@testing-library/react-native';

import { Text } from '../components/Text';
import { typography } from '../theme';

function renderFigure(text) {
  render(
    <Text variant="display" fitsOneLine>
      {text}
    </Text>,
  );
  return screen.getByText(text);
}

test('a figure of seven digits has its full size', () => {
  expect(renderFigure('€12,345.67')).toHaveStyle({ fontSize: typography.display.fontSize });
});

test('a figure of nine digits is smaller', () => {
  expect(renderFigure('€1,234,567.89')).toHaveStyle({ fontSize: 28 });
});
