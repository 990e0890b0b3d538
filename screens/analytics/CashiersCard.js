import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CashierRow } from './CashierRow';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';

export function CashiersCard({ cashiers, range }) {
  const { t } = useTranslation();
  return (
    <Card title={t('analytics.cashiers.title')}>
      <View>
        {cashiers.map((cashier, index) => (
          <Fragment key={cashier.membershipId}>
            {index > 0 && <Divider />}
            <CashierRow cashier={cashier} range={range} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
