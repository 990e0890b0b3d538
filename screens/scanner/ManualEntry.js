import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { colors } from '../../theme';
import { isBarcode } from '../../utils/barcode';

export const ManualEntry = memo(function ManualEntry({ onSubmit }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const barcode = text.trim();
  const isInvalid = barcode !== '' && !isBarcode(barcode);

  function submit() {
    if (isBarcode(barcode)) {
      setText('');
      onSubmit(barcode);
    }
  }

  return (
    <>
      <Input
        label={t('scanner.manualEntry')}
        placeholder={t('scanner.manualEntry')}
        icon="keypad-outline"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        hasError={isInvalid}
        // Code 128 has letters, so a digits-only keypad is not enough.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          barcode !== '' && (
            <IconButton icon="arrow-forward" variant="tinted" label={t('scanner.useCode')} onPress={submit} />
          )
        }
      />
      {isInvalid && (
        <Text variant="caption" color={colors.danger} role="alert">
          {t('validation.barcode')}
        </Text>
      )}
    </>
  );
});
