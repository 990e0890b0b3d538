import { useAccount } from './useAccount';
import { listPermittedRoutes } from '../navigation/routes';

/** Returns a function that tells whether the user has the named route, so that links to the others are left out. */
export function useCanOpen() {
  const routes = listPermittedRoutes(useAccount().can);
  return (routeName) => routes.some(({ name }) => name === routeName);
}
