import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';

const TIPS = [
  { name: 'otherApps', icon: 'swap-horizontal-outline', tone: 'blue' },
  { name: 'ownSheet', icon: 'grid-outline', tone: 'green' },
  { name: 'preview', icon: 'eye-outline', tone: 'pink' },
];

export function ImportIntro({ onPickFile, isPicking }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('destinations.Import')}
      footer={
        <Button icon="folder-open-outline" label={t('import.chooseFile')} onPress={onPickFile} isBusy={isPicking} />
      }
    >
      <EmptyState icon="document-text-outline" title={t('import.intro.title')} message={t('import.intro.message')} />
      <RowGroup>
        {TIPS.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`import.intro.${name}.title`)}
            subtitle={t(`import.intro.${name}.message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
