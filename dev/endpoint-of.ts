import type { Endpoint } from '@paband/core/api/endpoint';
import { allRoutes } from '../server/src/http/all-routes';

/** Takes a route as OpenAPI spells it: `GET /employees/{id}`. */
export function endpointOf(route: string): Endpoint {
  const name = route.replace(/{(\w+)}/g, ':$1');
  return allRoutes.find(({ endpoint }) => `${endpoint.method} ${endpoint.path}` === name)!.endpoint;
}
