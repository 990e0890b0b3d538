import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** A search box, with a scan button when onScanPress is given. */
export function SearchBar({ value, onChangeText, placeholder, onScanPress, ...props }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Input
        label={placeholder}
        icon="search-outline"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={layout.fill}
        trailing={
          value !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('common.clear')}
              onPress={() => onChangeText('')}
            />
          )
        }
        {...props}
      />
      {onScanPress && (
        <IconButton icon="scan-outline" variant="primary" label={t('scanner.title')} onPress={onScanPress} />
      )}
    </View>
  );
}
