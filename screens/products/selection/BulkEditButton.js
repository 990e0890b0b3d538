import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySheet } from './CategorySheet';
import { PriceChangeSheet } from './PriceChangeSheet';
import { AmountSheet } from '../../../components/AmountSheet';
import { Button } from '../../../components/Button';
import { InputSheet } from '../../../components/InputSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import { requestConfirmation } from '../../../hooks/confirmation';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useHasTax } from '../../../hooks/useCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { useProductActions } from '../../../hooks/useProductActions';
import { useToast } from '../../../hooks/useToast';
import { layout } from '../../../theme';
import { parseRate } from '../../../utils/rate';
import { createRateRule } from '../../../utils/validation';

/** Opens the edits that apply to all of productIds. */
export function BulkEditButton({ productIds }) {
  const { t } = useTranslation();
  const { defaultTaxRate } = useAccount().organization;
  const { formatNumber, formatPercent } = useFormat();
  const { changePrices, setPrice, updateProducts } = useProductActions();
  const { showSuccess } = useToast();
  const hasTax = useHasTax();
  const [openSheet, setOpenSheet] = useState(null);
  const counts = { count: productIds.length, total: formatNumber(productIds.length) };

  async function confirmAfter(write) {
    await write;
    showSuccess(t('products.bulk.done', counts));
  }
  const applyChanges = (changes) => confirmAfter(updateProducts(productIds, changes));
  const applyTaxRate = (text) =>
    applyChanges(text === '' ? { usesDefaultTaxRate: true } : { taxRate: parseRate(text) });
  const [setActive, isSettingActive] = useAction(async (active) => {
    const actionName = active ? 'activate' : 'deactivate';
    const isConfirmed = await requestConfirmation({
      icon: active ? 'eye-outline' : 'eye-off-outline',
      title: t(`products.bulk.${actionName}Question`, counts),
      message: t('products.activeHint'),
      confirmLabel: t(`products.bulk.${actionName}`),
    });
    if (isConfirmed) {
      await applyChanges({ active });
    }
  });

  const createSheetAction = (name, icon, tone) => ({
    icon,
    tone,
    title: t(`products.bulk.${name}`),
    onPress: () => setOpenSheet(name),
  });
  const actions = [
    createSheetAction('setPrice', 'pricetag-outline', 'violet'),
    createSheetAction('changePrices', 'trending-up-outline', 'pink'),
    createSheetAction('setCategory', 'albums-outline', 'blue'),
    hasTax && createSheetAction('setTaxRate', 'calculator-outline', 'amber'),
    { icon: 'eye-outline', tone: 'green', title: t('products.bulk.activate'), onPress: () => setActive(true) },
    { icon: 'eye-off-outline', tone: 'grey', title: t('products.bulk.deactivate'), onPress: () => setActive(false) },
  ];

  const closeSheet = () => setOpenSheet(null);
  const sheetProps = {
    title: openSheet && t(`products.bulk.${openSheet}`),
    submitLabel: t('products.bulk.apply', counts),
    onClose: closeSheet,
  };

  return (
    <>
      <Button
        icon="create-outline"
        label={t('common.edit')}
        isDisabled={productIds.length === 0}
        isBusy={isSettingActive}
        onPress={() => setOpenSheet('menu')}
        style={layout.fill}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={t('products.bulk.title', counts)} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'setPrice' && (
        <AmountSheet
          {...sheetProps}
          label={t('products.salePrice')}
          onSubmit={(salePrice) => confirmAfter(setPrice(productIds, salePrice))}
        />
      )}
      {openSheet === 'changePrices' && (
        <PriceChangeSheet
          {...sheetProps}
          onSubmit={(percentage) => confirmAfter(changePrices(productIds, percentage))}
        />
      )}
      {openSheet === 'setCategory' && (
        <CategorySheet {...sheetProps} onSubmit={(category) => applyChanges({ category })} />
      )}
      {openSheet === 'setTaxRate' && (
        <InputSheet
          {...sheetProps}
          label={t('products.taxRateInPercent')}
          hint={t('products.taxRateHint', { rate: formatPercent(defaultTaxRate) })}
          inputMode="decimal"
          rule={createRateRule()}
          onSubmit={applyTaxRate}
        />
      )}
    </>
  );
}
