import vectors from '../../server/test/vectors/pricing.json';
import { priceLine } from '../../utils/pricing';

test.each(vectors)('prices like the server: $name', ({ taxIncluded = false, expected, ...line }) => {
  expect(priceLine(line, taxIncluded)).toEqual(expected);
});
