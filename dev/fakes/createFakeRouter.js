/** Returns a reply in the error format of the HTTP API. */
export function createErrorReply(status, code, details) {
  return Response.json({ error: { code, message: code, details } }, { status });
}

/** Returns the parameters if `route` ('GET /lists/:id') matches the request, otherwise null. */
export function matchRoute(route, { method, url }) {
  const path = new URL(url).pathname.replace(/^\/api(?=\/)/, '');
  const pattern = new RegExp(`^${route.replace(/\/:(\w+)/g, '/(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

async function parseRequest(request) {
  const { host, searchParams } = new URL(request.url);
  const headers = Object.fromEntries(request.headers);
  const bytes = Buffer.from(await request.arrayBuffer());
  const isJson = bytes.length > 0 && headers['content-type']?.includes('json');
  return {
    method: request.method,
    url: request.url,
    host,
    query: Object.fromEntries(searchParams),
    headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export function createFakeRouter() {
  const routes = [];
  const requests = [];

  return {
    /**
     * Serves `route` ('PUT /responses/:id') with `handler({ params, query, headers, body })`,
     * which returns a JSON value or a `Response`. It overrides the routes added before it.
     */
    addRoute(route, handler) {
      routes.unshift({ route, handler });
    },

    /** Returns the received requests that match `route`. */
    getRequests: route => requests.filter(request => matchRoute(route, request)),

    async handleRequest(fetchRequest) {
      const request = await parseRequest(fetchRequest);
      requests.push(request);
      const entry = routes.find(({ route }) => matchRoute(route, request));
      if (!entry) {
        return createErrorReply(404, 'notFound');
      }
      const reply = await entry.handler({ ...request, params: matchRoute(entry.route, request) });
      return reply instanceof Response ? reply : Response.json(reply ?? {});
    },
  };
}
