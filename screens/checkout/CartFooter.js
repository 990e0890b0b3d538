import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscountSheet } from './DiscountSheet';
import { Button } from '../../components/Button';
import { FigureRow } from '../../components/FigureRow';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { layout } from '../../theme';

/** The cart's total, with Pay and the actions on the whole cart. */
export function CartFooter({ cart, onPay }) {
  const { t } = useTranslation();
  const { can, organization } = useAccount();
  const { formatMoney } = useFormat();
  const { showSuccess } = useToast();
  const [isDiscounting, setIsDiscounting] = useState(false);
  const [parkCart] = useAction(async () => {
    await cart.park();
    showSuccess(t('checkout.parked.done'));
  });

  const hasLines = cart.lines.length > 0;
  const total = formatMoney(cart.total);
  const adjustments = [
    cart.discount > 0 && t('checkout.receipt.lineDiscount', { amount: formatMoney(cart.discount) }),
    cart.tax > 0 &&
      t(organization.taxIncluded ? 'checkout.includedTax' : 'checkout.addedTax', { amount: formatMoney(cart.tax) }),
  ].filter(Boolean);

  return (
    <>
      <View>
        {adjustments.length > 0 && (
          <Text variant="caption" isSecondary align="right">
            {adjustments.join(' · ')}
          </Text>
        )}
        <FigureRow label={t('checkout.total', { count: cart.lines.length })} value={total} isTotal />
      </View>
      <View style={layout.row}>
        {hasLines && (
          <IconButton icon="pause-outline" variant="tinted" label={t('checkout.parked.park')} onPress={parkCart} />
        )}
        {hasLines && can('discount') && (
          <IconButton
            icon={cart.discountRule ? 'pricetag' : 'pricetag-outline'}
            variant="tinted"
            label={t('checkout.discount.cart')}
            onPress={() => setIsDiscounting(true)}
          />
        )}
        <Button
          label={t('checkout.pay', { total })}
          isDisabled={!hasLines || cart.isTooLarge}
          style={layout.fill}
          onPress={onPay}
        />
      </View>
      {isDiscounting && (
        <DiscountSheet
          title={t('checkout.discount.cart')}
          hint={t('checkout.discount.lineHint')}
          baseAmount={cart.discountBase}
          rule={cart.discountRule}
          onSubmit={cart.setCartDiscount}
          onClose={() => setIsDiscounting(false)}
        />
      )}
    </>
  );
}
