import { serveOnLoopback } from './loopbackServer';

export const KEY = 'secret-key-4821';

/** Scores 100, with every Halal ratio passing. */
export const STRONG = {
  price: 100,
  currency: 'USD',
  companyName: 'Acme Widgets',
  sector: 'Technology',
  industry: 'Semiconductors',
  analystTarget: 130,
  revenueGrowthPct: 25,
  profitMarginPct: 22,
  peRatio: 12,
  roePct: 25,
  momentum6mPct: 20,
  equity: 500,
  marketCap: 2000,
  debt: 240,
  cashAndSecurities: 180,
  impureIncome: 12,
  revenue: 800,
  statementCurrency: 'USD',
  targetCurrency: null,
  quotedAt: null,
  beta: 1.37,
  eps: 8.33,
  low52: 71.25,
  high52: 104.75,
  dividendYieldPct: 1.62,
};

/** Figures that rate Hold, with a score of 0. */
export const MIDDLING = {
  analystTarget: 102,
  revenueGrowthPct: 4,
  profitMarginPct: 6,
  peRatio: 31,
  roePct: 7,
  momentum6mPct: 1,
};

export const SPARSE = { analystTarget: null, profitMarginPct: null, roePct: null, momentum6mPct: null };

/** A profile's overrides for three requests a scan, of which a quote needs one. */
export const THREE_REQUESTS = {
  requests: {
    stock: { path: '/stock/{symbol}' },
    stats: { path: '/stats/{symbol}', optional: true },
    series: { path: '/series/{symbol}', optional: true },
  },
  quoteRequests: ['stock'],
};

export const tickersOf = (count) => Array.from({ length: count }, (_, i) => `T${String(i).padStart(2, '0')}`);

export function profileFor(baseUrl, overrides = {}) {
  return {
    name: 'Loopback Data',
    baseUrl,
    key: { in: 'query', name: 'apikey' },
    requests: { stock: { path: '/stock/{symbol}' } },
    search: { path: '/search?q={query}', rows: '[].{symbol: code, name: title}' },
    fields: Object.fromEntries(Object.keys(STRONG).map((field) => [field, `stock.${field}`])),
    ...overrides,
  };
}

/** A real HTTP server on loopback. A route is a JSON body, or a function of the response for anything else. */
export async function startProvider() {
  const routes = new Map();
  const requests = [];
  let open = 0;
  let isOverLimit = () => false;
  const server = await serveOnLoopback((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-headers', '*');
    if (request.method === 'OPTIONS') return response.end();
    open += 1;
    response.on('close', () => (open -= 1));
    requests.push({ path: url.pathname, query: url.searchParams, headers: request.headers });

    const key = url.searchParams.get('apikey') ?? request.headers['x-key']?.replace('Bearer ', '');
    const route = routes.get(url.pathname);
    if (key !== KEY) return response.writeHead(401).end(`{"message":"raw refusal of ${key}"}`);
    if (isOverLimit()) return response.writeHead(429).end('{}');
    if (route === undefined) return response.writeHead(404).end('{}');
    return typeof route === 'function' ? route(response, url) : response.end(JSON.stringify(route));
  });

  return {
    ...server,
    requests,
    profile: (overrides) => profileFor(server.url, overrides),
    open: () => open,
    asked: (path) => requests.filter((request) => request.path === path).length,
    /** Refuses what goes past `most` requests in any `spanMs`, as a small plan does. */
    limit(most, spanMs, now = Date.now) {
      const arrivals = [];
      isOverLimit = () => {
        arrivals.push(Number(now()));
        return arrivals.filter((at) => at > arrivals.at(-1) - spanMs).length > most;
      };
    },
    route: (path, reply) => routes.set(path, reply),
    stock: (ticker, figures = {}) => routes.set(`/stock/${ticker}`, { ...STRONG, ...figures }),
    fail: (ticker, status) =>
      routes.set(`/stock/${ticker}`, (response) => response.writeHead(status).end(`raw refusal of ${KEY}`)),
    drop: (ticker) => routes.set(`/stock/${ticker}`, (response) => response.destroy()),
    trickle: (ticker) =>
      routes.set(`/stock/${ticker}`, (response) => {
        const drip = setInterval(() => response.write(' '), 500);
        response.on('close', () => clearInterval(drip));
      }),
    slow(ticker, ms, figures = {}) {
      routes.set(`/stock/${ticker}`, (response) =>
        setTimeout(() => response.end(JSON.stringify({ ...STRONG, ...figures })), ms),
      );
    },
    /** Keeps replies back until the returned function is called. */
    hold(ticker, figures = {}) {
      const { promise, resolve } = deferred();
      routes.set(`/stock/${ticker}`, (response) =>
        promise.then(() => response.end(JSON.stringify({ ...STRONG, ...figures }))),
      );
      return resolve;
    },
  };
}

export function deferred() {
  let resolve;
  const promise = new Promise((settle) => (resolve = settle));
  return { promise, resolve };
}
