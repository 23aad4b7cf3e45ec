/* eslint-disable @typescript-eslint/no-explicit-any -- request bodies are untyped JSON */
export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: any;
  sessionToken: string | undefined;
}

/** Returns a JSON body, a `Response`, undefined for 204, or a promise of one of them. */
type Handler = (request: FakeRequest) => unknown;

export function createErrorResponse(status: number, code: string) {
  return createJsonResponse({ error: { code, message: `fake ${code}` } }, status);
}

/** Routes are written as `GET /contexts/:id`. A route without a handler answers 501. */
export function createFakeServer() {
  const handlers: { route: string; handler: Handler }[] = [];
  const requests: FakeRequest[] = [];
  let isReachable = true;

  async function serveRequest(httpRequest: Request) {
    if (!isReachable) throw new TypeError('Network request failed');
    const request = await parseRequest(httpRequest);
    requests.push(request);

    for (const { route, handler } of handlers) {
      const params = matchRoute(route, request);
      if (params) return toResponse(await handler(Object.assign(request, { params })));
    }
    return createErrorResponse(501, 'route_not_faked');
  }

  return {
    fetch: (request: Request) =>
      Promise.race([serveRequest(request), rejectOnAbort(request.signal)]),
    /** Sets a route's response or handler. A later call overrides an earlier one. */
    setResponse(route: string, response?: Handler | object) {
      const handler = typeof response === 'function' ? (response as Handler) : () => response;
      handlers.unshift({ route, handler });
    },
    getRequests: (route: string) => requests.filter(request => matchRoute(route, request)),
    setReachable(value: boolean) {
      isReachable = value;
    },
  };
}

function rejectOnAbort(signal?: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

async function parseRequest(request: Request): Promise<FakeRequest> {
  const url = new URL(request.url);
  const bodyText = await request.text();
  return {
    method: request.method,
    path: url.pathname,
    params: {},
    query: Object.fromEntries(url.searchParams),
    body: bodyText === '' ? undefined : JSON.parse(bodyText),
    sessionToken: request.headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

function matchRoute(route: string, { method, path }: FakeRequest) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function toResponse(result: unknown) {
  if (result instanceof Response) return result.clone();
  return result === undefined
    ? new Response(null, { status: 204 })
    : createJsonResponse(result, 200);
}

function createJsonResponse(body: unknown, status: number) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}
