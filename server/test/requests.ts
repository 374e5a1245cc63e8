const routeModuleLoaders = import.meta.glob('../src/app/api/**/route.ts');

/** Every API route, the most specific first, as Next.js orders them. */
export const API_ROUTES = Object.entries(routeModuleLoaders)
  .map(([filePath, loadModule]) => {
    const path = filePath.replace('../src/app/api', '').replace('/route.ts', '');
    const pattern = path
      .replace(/\[\.\.\.(\w+)\]/, '(?<$1>.+)')
      .replace(/\[(\w+)\]/g, '(?<$1>[^/]+)');
    // "~" sorts after every letter, so a static path segment precedes a dynamic one.
    const sortKey = path.replaceAll('[', '~').replace('...', '~');
    return { path, pattern: new RegExp(`^${pattern}$`), loadModule, sortKey };
  })
  .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));

/** Calls the route handler of `path` (without `/api`) in this process and returns its response. */
export async function sendRequest(method, path, { token, json, body, headers } = {}) {
  const url = new URL(`/api${path}`, process.env.PUBLIC_URL);
  const routePath = url.pathname.replace('/api', '');
  const route = API_ROUTES.find(({ pattern }) => pattern.test(routePath));
  const params = Object.fromEntries(
    Object.entries(route.pattern.exec(routePath).groups ?? {}).map(([name, value]) => [
      name,
      decodeURIComponent(value),
    ]),
  );
  const request = new Request(url, {
    method,
    body: json === undefined ? body : JSON.stringify(json),
    duplex: 'half',
    headers: {
      ...(json !== undefined && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const routeModule = await route.loadModule();
  return routeModule[method](request, { params: Promise.resolve(params) });
}

/** Like `sendRequest`, but returns the status, the headers and the parsed JSON body. */
export async function requestJson(method, path, options) {
  const response = await sendRequest(method, path, options);
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

/** Returns the `userId` and `token` of a new commuter. */
export async function signInCommuter() {
  return (await requestJson('POST', '/auth/anonymous')).body;
}
