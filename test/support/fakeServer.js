import axios from 'axios';

/** Thrown by a route to answer with a coded error. */
export function refuse(status, code, details) {
  throw Object.assign(new Error(code), { response: { status, data: { code, message: code, details } } });
}

function matchRoute(pattern, route) {
  return new RegExp(`^${pattern.replace(/:\w+/g, '([^/]+)')}$`).exec(route);
}

/**
 * Answers the requests of every axios instance that is created afterwards. `routes` maps
 * 'PUT /products/:id' to a function of `{ id, params, body, token }` that returns the response body.
 * The returned object records `requests`; set its `isReachable` to false to cut the connection.
 */
export function installFakeServer(routes) {
  const server = { routes, requests: [], isReachable: true };
  server.listBodies = (pattern) =>
    server.requests.filter(({ route }) => matchRoute(pattern, route)).map(({ body }) => body);

  axios.defaults.adapter = async (config) => {
    if (!server.isReachable) {
      throw new Error('Network Error');
    }
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params, body, token: config.token };
    server.requests.push(request);
    const pattern = Object.keys(server.routes).find((candidate) => matchRoute(candidate, route));
    try {
      const data = pattern
        ? await server.routes[pattern]({ ...request, id: matchRoute(pattern, route)[1] })
        : refuse(404, 'not_found');
      return { config, status: data === undefined ? 204 : 200, headers: { 'x-request-id': 'request-1' }, data };
    } catch (error) {
      if (!error.response) {
        throw error;
      }
      return { config, ...error.response };
    }
  };
  return server;
}
