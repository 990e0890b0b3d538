import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** Offers `{ icon, tone?, title, subtitle?, onPress }` actions and closes on a choice. Falsy entries are skipped. */
export function MenuSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <Row
            key={row.title}
            {...row}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
