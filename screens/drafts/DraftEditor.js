import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftBanner } from './DraftBanner';
import { DraftLineList } from './DraftLineList';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { QuantitySheet } from '../../components/QuantitySheet';
import { Screen } from '../../components/Screen';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useDraftActions } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { layout } from '../../theme';
import { addQuantities, MAX_QUANTITY } from '../../utils/quantity';
import { BehindScanner } from '../scanner/BehindScanner';
import { Scanner } from '../scanner/Scanner';

function getSaveStateKey({ operations, isSaved }) {
  if (operations.length === 0) {
    return 'drafts.synced';
  }
  return isSaved ? 'drafts.onThisPhone' : 'drafts.notSaved';
}

/**
 * The screen of an open receipt or count: its lines, scanning, saving and discarding. `entry` comes from
 * useLineEntry, `mainAction` holds Button props, and the remaining props are those of DraftLineList.
 */
export function DraftEditor(props) {
  const { draft, title, entry, getLineQty, summary, total, mainAction, menuAction, scanStatus, children, ...list } =
    props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatQuantity } = useFormat();
  const { showSuccess } = useToast();
  const actions = useDraftActions(draft);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { lines } = draft.document;

  const [save, isSaving] = useAction(async () => {
    await actions.save();
    showSuccess(t('drafts.saved'));
    navigation.goBack();
  });

  const [discard] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('drafts.discard.title'),
      message: t('drafts.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await actions.discard();
      showSuccess(t('drafts.discard.done'));
    }
  });

  function renderQuantitySheet({ id, name, unit }) {
    const line = lines.find(({ productId }) => productId === id);
    const currentQty = line ? getLineQty(line) : 0;
    return (
      <QuantitySheet
        title={name}
        unit={unit}
        initialValue={unit === 'pcs' ? 1 : undefined}
        max={addQuantities(MAX_QUANTITY, -currentQty)}
        hint={currentQty > 0 ? t('drafts.addsTo', { quantity: formatQuantity(currentQty, unit) }) : undefined}
        onSubmit={entry.addMeasuredQuantity}
        onClose={entry.cancelMeasuring}
      />
    );
  }

  const footer = (
    <>
      {total}
      <View style={layout.row}>
        <Button label={t('drafts.save')} variant="secondary" isBusy={isSaving} onPress={save} style={layout.fill} />
        <Button {...mainAction} style={layout.fill} />
      </View>
    </>
  );

  return (
    <>
      <BehindScanner isScanning={entry.isScanning}>
        <Screen
          title={title}
          subtitle={t(getSaveStateKey(draft))}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          }
          hasList
          footer={entry.query === '' && footer}
        >
          <DraftBanner draft={draft} />
          <DraftLineList
            {...list}
            document={draft.document}
            entry={entry}
            onRefresh={actions.fetchForReview}
            summary={
              <>
                {!isOnline && <Banner icon="cloud-offline-outline" message={t('drafts.offline')} />}
                {summary}
              </>
            }
          />
        </Screen>
      </BehindScanner>
      {entry.isScanning && (
        <Scanner
          onScan={entry.addBarcode}
          onClose={entry.stopScanning}
          status={
            <>
              <DraftBanner draft={draft} />
              {scanStatus}
            </>
          }
          action={<Button label={t('drafts.doneScanning', { count: lines.length })} onPress={entry.stopScanning} />}
        />
      )}
      {entry.productToMeasure && renderQuantitySheet(entry.productToMeasure)}
      {isMenuOpen && (
        <MenuSheet
          title={title}
          actions={[
            menuAction,
            { icon: 'trash-outline', tone: 'red', title: t('drafts.discard.action'), onPress: discard },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {children}
    </>
  );
}
