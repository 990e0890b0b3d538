import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BARCODE_COUNT } from './productForm';
import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { layout } from '../../theme';
import { isBarcode, normalizeBarcode } from '../../utils/barcode';
import { Scanner } from '../scanner/Scanner';

/** Edits a form's `barcodes`, with `newBarcode` as the one being typed. */
export function BarcodesField({ form }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const { barcodes, newBarcode } = form.values;
  const error = form.getError('newBarcode');

  function setBarcodes(nextBarcodes, nextNewBarcode) {
    form.setStatus(undefined);
    form.setValues({ ...form.values, barcodes: nextBarcodes, newBarcode: nextNewBarcode });
  }

  function addBarcode(barcode) {
    setIsScanning(false);
    if (!isBarcode(barcode)) {
      form.setFieldTouched('newBarcode');
      return;
    }
    setBarcodes([...barcodes.filter((other) => normalizeBarcode(other) !== normalizeBarcode(barcode)), barcode], '');
  }
  const addTypedBarcode = () => addBarcode(newBarcode.trim());

  return (
    <FieldFrame label={t('products.barcodes')} error={error}>
      {barcodes.length < MAX_BARCODE_COUNT && (
        <View style={layout.row}>
          <Input
            label={t('products.barcode')}
            placeholder={t('products.barcodePlaceholder')}
            value={newBarcode}
            onChangeText={(text) => form.setFieldValue('newBarcode', text)}
            onSubmitEditing={addTypedBarcode}
            hasError={Boolean(error)}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            style={layout.fill}
            trailing={
              newBarcode !== '' && (
                <IconButton icon="add" variant="tinted" label={t('products.addBarcode')} onPress={addTypedBarcode} />
              )
            }
          />
          <IconButton
            icon="scan-outline"
            variant="primary"
            label={t('scanner.title')}
            onPress={() => setIsScanning(true)}
          />
        </View>
      )}
      {barcodes.length > 0 && (
        <View style={styles.barcodes}>
          {barcodes.map((barcode) => (
            <Chip
              key={barcode}
              label={barcode}
              icon="barcode-outline"
              trailingIcon="close"
              onPress={() =>
                setBarcodes(
                  barcodes.filter((other) => other !== barcode),
                  newBarcode,
                )
              }
            />
          ))}
        </View>
      )}
      {isScanning && <Scanner onScan={addBarcode} onClose={() => setIsScanning(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  barcodes: { ...layout.row, flexWrap: 'wrap', paddingTop: 4 },
});
