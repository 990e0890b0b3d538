import { useTranslation } from 'react-i18next';

import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { generatePin, MAX_PIN_LENGTH } from '../../utils/pin';
import { isPinRequired } from '../../utils/team';

export function PinField({ form, member }) {
  const { t } = useTranslation();
  const isRequired = isPinRequired(member, form.values.storeIds);
  return (
    <FormField
      form={form}
      name="pin"
      label={t(isRequired ? 'team.editor.pin' : 'team.editor.newPin')}
      hint={t(isRequired ? 'team.editor.pinHint' : 'team.editor.newPinHint')}
      inputMode="numeric"
      autoComplete="off"
      maxLength={MAX_PIN_LENGTH}
      selectTextOnFocus
      trailing={
        <IconButton
          icon="shuffle-outline"
          variant="plain"
          label={t('team.editor.suggestPin')}
          onPress={() => form.setFieldValue('pin', generatePin())}
        />
      }
    />
  );
}
