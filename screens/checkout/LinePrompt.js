import { useTranslation } from 'react-i18next';

import { AmountSheet } from '../../components/AmountSheet';
import { QuantitySheet } from '../../components/QuantitySheet';

/** Asks for the price or the quantity that line lacks, and passes it to onSubmit as a property of the line. */
export function LinePrompt({ line, onSubmit, onClose }) {
  const { t } = useTranslation();
  return line.price === undefined ? (
    <AmountSheet
      title={line.name}
      label={t(`checkout.priceLabel.${line.unit}`)}
      onSubmit={(price) => onSubmit({ price })}
      onClose={onClose}
    />
  ) : (
    <QuantitySheet
      title={line.name}
      unit={line.unit}
      onSubmit={(qty) => qty > 0 && onSubmit({ qty })}
      onClose={onClose}
    />
  );
}
