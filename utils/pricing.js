import { prorate, toThousandths } from './decimal';

const HUNDRED_PERCENT = toThousandths(100);

/** Returns qty × price in minor units. */
export function multiplyPrice(qty, price) {
  return prorate(price, toThousandths(qty), 1000);
}

/**
 * Applies the discount and then the tax; `total` contains `tax`. The server's money.PriceLine
 * must agree, so both are tested against server/test/vectors/pricing.json.
 */
export function priceLine({ qty, price, discount = 0, taxRate = 0 }, taxIncluded) {
  const discounted = multiplyPrice(qty, price) - discount;
  const rate = toThousandths(taxRate);
  if (taxIncluded) {
    return { tax: prorate(discounted, rate, HUNDRED_PERCENT + rate), total: discounted };
  }
  const tax = prorate(discounted, rate, HUNDRED_PERCENT);
  return { tax, total: discounted + tax };
}

export function getTaxRate(product, organization) {
  return product.taxRate ?? organization.defaultTaxRate;
}
