import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';

const TONES_BY_FIGURE = { refunds: 'pink', discounts: 'blue', paidElsewhere: 'grey' };

/** One member's turnover, with the figures that an owner may want to ask about. */
export function CashierRow({ cashier, range }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormat();
  const { membershipId, saleCount, markedSaleCount } = cashier;
  const name = cashier.name || t('common.formerMember');
  const figures = Object.keys(TONES_BY_FIGURE).filter((figure) => cashier[figure] > 0);

  const openSales = (isMarked) =>
    navigation.navigate('SalesHistory', {
      from: range.from,
      to: range.to,
      cashierMembershipId: membershipId,
      isMarked,
    });

  return (
    <View>
      <Row
        leading={<Avatar name={name} size={40} isRound />}
        title={name}
        subtitle={t('analytics.saleCount', { count: saleCount, number: formatNumber(saleCount) })}
        value={formatMoney(cashier.turnover)}
        trailing={null}
        onPress={() => openSales(false)}
      />
      {figures.length > 0 && (
        <View style={[styles.detail, styles.pills]}>
          {figures.map((figure) => (
            <Pill
              key={figure}
              tone={TONES_BY_FIGURE[figure]}
              label={t(`analytics.cashiers.${figure}`, { amount: formatMoney(cashier[figure]) })}
            />
          ))}
        </View>
      )}
      {markedSaleCount > 0 && (
        <View style={styles.detail}>
          <Banner
            icon="flag-outline"
            message={t('analytics.cashiers.marked', { count: markedSaleCount })}
            actionLabel={t('analytics.cashiers.review')}
            onPress={() => openSales(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { marginBottom: spacing.gap },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.inline },
});
