import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderStep } from './OrderStep';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { spacing } from '../../theme';
import { listOrderSteps } from '../../utils/orders';

export function OrderProgress({ order, timeZone }) {
  const { t } = useTranslation();
  const steps = listOrderSteps(order);
  return (
    <Card
      title={t(`orders.headings.${order.status}`)}
      accessory={<Pill label={t(order.isPickup ? 'orders.pickup' : 'orders.delivery')} />}
    >
      <View style={styles.steps}>
        {steps.map((step, index) => (
          <OrderStep
            key={step.status}
            step={step}
            nextStep={steps[index + 1]}
            isFirst={index === 0}
            timeZone={timeZone}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -spacing.inline },
});
