import { Stepper } from '../../components/Stepper';
import { addQuantities } from '../../utils/quantity';

/** Changes a line's quantity. The edit carries the difference, so that it adds up with another phone's scans. */
export function LineStepper({ line: { productId, barcode, name, unit }, qty, onEdit }) {
  function changeQuantity(nextQty) {
    if (nextQty !== qty) {
      onEdit({ type: 'addQty', productId, barcode, qtyDelta: addQuantities(nextQty, -qty) });
    }
  }
  return <Stepper name={name} unit={unit} value={qty} onChange={changeQuantity} />;
}
