import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScaleLabelExample } from './ScaleLabelExample';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../theme';

const CONTENTS = ['weight', 'price'];

/** Edits one `{ prefix, content }`, with its prefix among prefixes. onRemove is absent for a new one. */
export function ScaleLabelSheet({ initialLabel, prefixes, onSubmit, onRemove, onClose }) {
  const { t } = useTranslation();
  const [prefix, setPrefix] = useState(initialLabel.prefix);
  const [content, setContent] = useState(initialLabel.content);

  function closeAfter(action) {
    action();
    onClose();
  }

  const footer = (
    <>
      <Button label={t('common.done')} onPress={() => closeAfter(() => onSubmit({ prefix, content }))} />
      {onRemove && (
        <Button label={t('register.scale.remove')} variant="dangerLink" onPress={() => closeAfter(onRemove)} />
      )}
    </>
  );

  return (
    <Sheet title={t('register.scale.label')} footer={footer} onClose={onClose}>
      <FieldFrame label={t('register.scale.prefix')}>
        <View role="radiogroup" style={styles.prefixes}>
          {prefixes.map((option) => (
            <Chip
              key={option}
              label={option}
              isSelected={option === prefix}
              onPress={() => setPrefix(option)}
              style={styles.prefix}
            />
          ))}
        </View>
      </FieldFrame>
      <FieldFrame label={t('register.scale.content')}>
        <Segments
          options={CONTENTS.map((value) => ({ value, label: t(`register.scale.contents.${value}`) }))}
          value={content}
          onChange={setContent}
        />
      </FieldFrame>
      <ScaleLabelExample prefix={prefix} content={content} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prefixes: { ...layout.row, flexWrap: 'wrap' },
  // Five fit in a row.
  prefix: { width: '17.5%', paddingHorizontal: 0 },
});
