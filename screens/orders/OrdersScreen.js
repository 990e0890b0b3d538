import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCard } from './OrderCard';
import { OrderFilters } from './OrderFilters';
import { StoreSummaries } from './StoreSummaries';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOrderList, useOrderSummary } from '../../hooks/useOrders';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useIsOnline } from '../../hooks/useServices';

function getEmptyReason({ search, status }) {
  if (search) {
    return 'search';
  }
  if (!status) {
    return 'pickups';
  }
  return status === 'open' ? 'open' : 'filtered';
}

/** Lists the orders with the `status` param. The server gives a cashier only the pickups that are ready. */
export function OrdersScreen({ navigation, route }) {
  const { status = 'open' } = route.params ?? {};
  const { t } = useTranslation();
  const { can } = useAccount();
  const { storeFilter, filteredStores } = useSelectedStore();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  // The tab stays mounted, and an earlier search would hide the status that a link asks for.
  const [previousParams, setPreviousParams] = useState(route.params);
  if (route.params !== previousParams) {
    setPreviousParams(route.params);
    setSearchText('');
  }

  // A search covers every status: a customer who calls does not know theirs.
  const showsFilters = can('viewOrders') && !search;
  const filters = { storeId: storeFilter, status: showsFilters ? status : undefined, search: search || undefined };
  const ordersQuery = useOrderList(filters);
  const summaryQuery = useOrderSummary();
  const summaries = summaryQuery.data?.items.filter(({ storeId }) => filteredStores.some(({ id }) => id === storeId));
  const showsSummaries = filters.status === 'open' && summaries?.length > 1 && ordersQuery.data?.length > 0;
  const emptyReason = getEmptyReason(filters);

  const refresh = () => Promise.all([ordersQuery.refetch(), showsFilters && summaryQuery.refetch()]);
  const renderOrder = (order) => (
    <OrderCard
      order={order}
      showsStore={!storeFilter}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );

  return (
    <Screen
      title={t(can('viewOrders') ? 'orders.title' : 'orders.pickups')}
      actions={<StorePicker allowsAllStores />}
      hasList
      floatingButton={
        can('manageOrders') && (
          <FloatingButton label={t('orders.new')} onPress={() => navigation.navigate('OrderEditor')} />
        )
      }
    >
      <SearchBar value={searchText} onChangeText={setSearchText} placeholder={t('orders.search')} maxLength={200} />
      {showsFilters && (
        <OrderFilters
          summaries={summaries}
          value={status}
          onChange={(filter) => navigation.setParams({ status: filter })}
        />
      )}
      {!isOnline && ordersQuery.data && <Banner icon="cloud-offline-outline" message={t('orders.offline')} />}
      <QueryContent query={ordersQuery}>
        {(orders) => (
          <List
            // Another filter starts at the top.
            key={JSON.stringify(filters)}
            items={orders}
            renderItem={renderOrder}
            isSpaced
            header={showsSummaries ? <StoreSummaries summaries={summaries} /> : undefined}
            onRefresh={refresh}
            onEndReached={ordersQuery.loadMore}
            emptyState={
              <EmptyState
                icon={search ? 'search-outline' : 'bag-outline'}
                tone={search ? 'grey' : 'pink'}
                title={t(`orders.empty.${emptyReason}.title`)}
                message={t(`orders.empty.${emptyReason}.message`)}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
