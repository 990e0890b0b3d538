import { analyticsRoutes } from '../screens/analytics/routes';
import { checkoutRoutes } from '../screens/checkout/routes';
import { connectionRoutes } from '../screens/connection/routes';
import { countsRoutes } from '../screens/counts/routes';
import { exportRoutes } from '../screens/export/routes';
import { homeRoutes } from '../screens/home/routes';
import { importRoutes } from '../screens/import/routes';
import { ordersRoutes } from '../screens/orders/routes';
import { productsRoutes } from '../screens/products/routes';
import { receivingRoutes } from '../screens/receiving/routes';
import { registerRoutes } from '../screens/register/routes';
import { salesRoutes } from '../screens/sales/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { shiftsRoutes } from '../screens/shifts/routes';
import { stockRoutes } from '../screens/stock/routes';
import { syncRoutes } from '../screens/sync/routes';
import { teamRoutes } from '../screens/team/routes';

/**
 * Every screen behind sign-in, as `{ name, getComponent, permissions? }`. A route exists for a user who has
 * any of its permissions. getComponent requires the screen on first use, which keeps it out of start-up.
 */
const ROUTES = [
  ...analyticsRoutes,
  ...checkoutRoutes,
  ...connectionRoutes,
  ...countsRoutes,
  ...exportRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...ordersRoutes,
  ...productsRoutes,
  ...receivingRoutes,
  ...registerRoutes,
  ...salesRoutes,
  ...settingsRoutes,
  ...shiftsRoutes,
  ...stockRoutes,
  ...syncRoutes,
  ...teamRoutes,
];

export function listPermittedRoutes(can) {
  return ROUTES.filter(({ permissions }) => !permissions || permissions.some(can));
}
