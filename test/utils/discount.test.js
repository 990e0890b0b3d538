import { convertCart, priceCart } from '../../utils/cart';
import { sumBy } from '../../utils/decimal';
import { allocateDiscount, getDiscount } from '../../utils/discount';

const OPTIONS = { taxIncluded: true, canDiscount: true };
const percentOff = (value) => ({ type: 'percent', value });
const amountOff = (value) => ({ type: 'amount', value });

test('25% off 20.00 is 5.00', () => {
  expect(getDiscount(percentOff(25), 2000)).toBe(500);
});

test('an amount off never exceeds the amount', () => {
  expect(getDiscount(amountOff(500), 300)).toBe(300);
});

test('1.00 over three equal lines loses no cent', () => {
  expect(allocateDiscount(100, [100, 100, 100])).toEqual([33, 34, 33]);
});

test('for every discount, the shares add up to it and each is within its line', () => {
  const amounts = [1, 0, 333, 1, 1, 70, 999, 2];

  for (let discount = 0; discount <= sumBy(amounts, Number); discount++) {
    const shares = allocateDiscount(discount, amounts);

    expect(sumBy(shares, Number)).toBe(discount);
    expect(shares.filter((share, index) => share < 0 || share > amounts[index])).toEqual([]);
  }
});

test('the largest amounts are allocated exactly', () => {
  expect(allocateDiscount(99_999_999_998, [33_333_333_333, 66_666_666_666])).toEqual([33_333_333_333, 66_666_666_665]);
});

test("the cart's discount applies to what the line discounts leave", () => {
  const lines = [
    { qty: 1, price: 1000, discountRule: percentOff(50) },
    { qty: 2, price: 750 },
  ];

  expect(priceCart({ lines, discountRule: percentOff(10) }, OPTIONS)).toMatchObject({
    saleLines: [{ discount: 550 }, { discount: 150 }],
    total: 1800,
  });
});

test('tax is added after the discount', () => {
  const cart = { lines: [{ qty: 1, price: 1000, taxRate: 20 }], discountRule: amountOff(500) };

  expect(priceCart(cart, { ...OPTIONS, taxIncluded: false })).toMatchObject({ tax: 100, total: 600 });
});

test('a corrected currency converts prices and amounts off, and keeps percentages', () => {
  const lines = [{ price: 250, discountRule: percentOff(10) }];

  expect(convertCart({ currencyExponent: 2, lines, discountRule: amountOff(100) }, 0)).toEqual({
    currencyExponent: 0,
    lines: [{ price: 3, discountRule: percentOff(10) }],
    discountRule: amountOff(1),
  });
});
