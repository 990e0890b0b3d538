import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

const TONES_BY_STATUS = { draft: 'grey', posted: 'green', reversed: 'pink' };

export function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`drafts.status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
