/** One made-up company in a made-up provider's shapes. Its percents are fractions that nothing confirms. */
const REPLIES = {
  '/v2/ticks/ACME': {
    data: { ticker: 'ACME', last_price: '80.00', currency: 'EUR', previous_close: '79.10' },
  },
  '/v2/facts/ACME': {
    company: { name: 'Acme Widgets', sector: 'Technology', industry: 'Semiconductors' },
    ratios: { pe_ratio: 12, forward_pe: 9, net_margin: 0.243, return_on_equity: 0.31, revenue_growth: 0.22 },
  },
  '/v2/views/ACME': { price_target: { high: 140, mean: 104, low: 70 } },
  '/v2/news/ACME': { stories: [{ headline: 'Acme opens a plant' }] },
  '/v2/search': { hits: [{ ticker: 'ACME', name: 'Acme Widgets' }] },
};

/** Serves those replies, and gives the example addresses of the named ones as a reference would print them. */
export function serveExamples(provider) {
  for (const [path, reply] of Object.entries(REPLIES)) provider.route(path, reply);
  const address = (name) =>
    `${provider.url}/v2/${name === 'search' ? 'search?q=acme&' : `${name}/ACME?`}apikey=demo`;
  return (...names) => names.map(address).join('\n');
}
