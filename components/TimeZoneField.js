import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';
import { listTimeZones } from '../utils/dates';

export function TimeZoneField(props) {
  const { t } = useTranslation();
  const options = useMemo(() => listTimeZones().map((name) => ({ value: name, label: name.replaceAll('_', ' ') })), []);
  return <SelectField label={t('common.timeZone')} options={options} {...props} />;
}
