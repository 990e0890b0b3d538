import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CashMovementSheet } from './CashMovementSheet';
import { CloseShiftSheet } from './CloseShiftSheet';
import { OpenShiftSheet } from './OpenShiftSheet';
import { ShiftFigures } from './ShiftFigures';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { usePhoneShift } from '../../hooks/useShifts';
import { useToast } from '../../hooks/useToast';
import { layout } from '../../theme';

const ICONS_BY_DIRECTION = { in: 'arrow-down-outline', out: 'arrow-up-outline' };

/** This phone's open shift, or the report of its last one. */
export function ShiftScreen() {
  const { t } = useTranslation();
  const { store } = useSelectedStore();
  const { showSuccess } = useToast();
  const { report, addCashMovement, closeShift } = usePhoneShift(store.id);
  // 'opening', 'closing', or the direction of a cash movement.
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isOpen = Boolean(report) && !report.closedAt;

  const confirmAfter = (action, messageKey) => async (input) => {
    await action(input);
    showSuccess(t(messageKey));
  };

  // A shift that is open when the store turns shifts off can still be closed.
  const footer = isOpen ? (
    <Button label={t('shifts.countAndClose')} onPress={() => setOpenSheet('closing')} />
  ) : (
    store.shiftsEnabled && <Button label={t('shifts.open')} onPress={() => setOpenSheet('opening')} />
  );

  const movementButtons = Object.entries(ICONS_BY_DIRECTION).map(([direction, icon]) => (
    <Button
      key={direction}
      label={t(`shifts.direction.${direction}`)}
      icon={icon}
      variant="neutral"
      isCompact
      style={layout.fill}
      onPress={() => setOpenSheet(direction)}
    />
  ));

  return (
    <Screen title={t(report?.closedAt ? 'shifts.lastShift' : 'shifts.title')} subtitle={store.name} footer={footer}>
      <SyncBanner />
      {report ? (
        <>
          <ShiftSummaryCard report={report} timeZone={store.timeZone}>
            {isOpen && <View style={layout.row}>{movementButtons}</View>}
          </ShiftSummaryCard>
          <ShiftFigures report={report} timeZone={store.timeZone} />
        </>
      ) : (
        <EmptyState
          icon="time-outline"
          title={t('shifts.none.title')}
          message={t(store.shiftsEnabled ? 'shifts.none.message' : 'shifts.disabled')}
        />
      )}
      {openSheet === 'opening' && <OpenShiftSheet storeId={store.id} onClose={closeSheet} />}
      {openSheet in ICONS_BY_DIRECTION && (
        <CashMovementSheet
          direction={openSheet}
          onSubmit={confirmAfter(addCashMovement, `shifts.toast.${openSheet}`)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'closing' && (
        <CloseShiftSheet
          expectedCash={report.expectedCash}
          onSubmit={confirmAfter(closeShift, 'shifts.toast.closed')}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
