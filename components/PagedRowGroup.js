import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { RowGroup } from './RowGroup';

const PAGE_SIZE = 50;

/** Shows items a page at a time, then its children. It is for a scrolling Screen, which cannot hold a List. */
export function PagedRowGroup({ items, renderItem, children }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <RowGroup>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          label={t('checkout.receipt.showMore')}
          variant="link"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {children}
    </RowGroup>
  );
}
