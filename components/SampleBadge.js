import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';
import { useWorkspace } from '../hooks/useWorkspace';

/** Labels the screen while the sample store is shown. */
export function SampleBadge() {
  const { t } = useTranslation();
  return useWorkspace()?.isSample ? <Pill label={t('common.sample')} tone="amber" /> : null;
}
