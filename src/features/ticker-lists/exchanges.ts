import { remembering } from '@/utils/remembering';

/** The suffix of a US listing. */
export const US = '';

// Each market: its usual suffix, its currency, its country's names, its exchanges' codes, and words in their names.
// prettier-ignore
const MARKETS: [suffix: string, currency: string, countries: string, codes: string, words: string][] = [
  ['.L', 'GBP', 'gb, uk, gbr, united kingdom, great britain', 'lse lon xlon ln lseetf aim lse_dly', 'london'],
  ['.PA', 'EUR', 'fr, fra, france', 'epa par xpar sbf fp enxtpa', 'paris'],
  ['.AS', 'EUR', 'nl, nld, netherlands', 'ams xams aeb enxtam', 'amsterdam'],
  ['.BR', 'EUR', 'be, bel, belgium', 'ebr bru xbru enext.be bb enxtbr', 'brussels'],
  ['.LS', 'EUR', 'pt, prt, portugal', 'eli lis xlis enxtls', 'lisbon'],
  ['.IR', 'EUR', '', 'xdub xmsm ised', 'dublin|irish'],
  ['.MI', 'EUR', 'it, ita, italy', 'bit mil xmil mtaa bvme im', 'milano?|italiana'],
  ['.MC', 'EUR', 'es, esp, spain', 'bme mce xmad bm sm sq', 'madrid'],
  ['.DE', 'EUR', 'de, deu, germany', 'xetr etr ger ibis ibis2 xtra gy gr', 'xetra'],
  ['.F', 'EUR', '', 'fra xfra fwb fwb2', 'frankfurt'],
  ['.VI', 'EUR', 'at, aut, austria', 'vie xwbo wbag av', 'vienna|wiener'],
  ['.HE', 'EUR', 'fi, fin, finland', 'hel xhel hex omxhex fh', 'helsinki'],
  ['.AT', 'EUR', 'gr, grc, greece', 'ath xath athex ga', 'athens'],
  ['.ST', 'SEK', 'se, swe, sweden', 'sto xsto sfb omxsto fnse ss', 'stockholm'],
  ['.CO', 'DKK', 'dk, dnk, denmark', 'cph xcse omxcop dc', 'copenhagen'],
  ['.OL', 'NOK', 'no, nor, norway', 'osl xosl ose no', 'oslo'],
  ['.SW', 'CHF', 'ch, che, switzerland', 'six swx xswx xvtx vtx ebs sw', 'swiss|zurich'],
  ['.WA', 'PLN', 'pl, pol, poland', 'wse gpw xwar pw', 'warsaw'],
  ['.IS', 'TRY', 'tr, tur, turkey, türkiye', 'ist bist xist ti', 'istanbul'],
  ['.V', 'CAD', '', 'tsxv tsx-v xtsx cve van venture', 'tsx venture'],
  ['.TO', 'CAD', 'ca, can, canada', 'tsx tor xtse cn ct', 'toronto'],
  ['.MX', 'MXN', 'mx, mex, mexico', 'bmv mex xmex mexi mm', 'mexicana'],
  ['.SA', 'BRL', 'br, bra, brazil', 'b3 bvmf sao xbsp bmfbovespa bz', 'bovespa|s[aã]o paulo'],
  ['.T', 'JPY', 'jp, jpn, japan', 'tyo jpx xtks xjpx tsej jp jt', 'tokyo'],
  ['.HK', 'HKD', 'hk, hkg, hong kong', 'hkg hkex sehk xhkg hkse hk', 'hong kong'],
  ['.SS', 'CNY', '', 'sha shh xshg shse', 'shanghai'],
  ['.SZ', 'CNY', '', 'she shz szse xshe', 'shenzhen'],
  ['.KQ', 'KRW', '', 'xkos koe kq', 'kosdaq'],
  ['.KS', 'KRW', '', 'krx xkrx ksc kospi ks', 'korea exchange'],
  ['.TW', 'TWD', '', 'twse tpe tai xtai tt', 'taiwan stock'],
  ['.SI', 'SGD', 'sg, sgp, singapore', 'sgx ses xses', 'singapore'],
  ['.KL', 'MYR', 'my, mys, malaysia', 'klse myx kls xkls mk', 'bursa malaysia|kuala lumpur'],
  ['.JK', 'IDR', 'id, idn, indonesia', 'idx jkt xidx ij', 'indonesia|jakarta'],
  ['.BK', 'THB', 'th, tha, thailand', 'set bkk xbkk tb', 'thailand'],
  ['.NS', 'INR', '', 'nse nsi xnse nsei', 'exchange of india'],
  ['.BO', 'INR', '', 'bse bom xbom', 'bombay|bse ltd'],
  ['.AX', 'AUD', 'au, aus, australia', 'xasx au', 'asx|australian'],
  ['.NZ', 'NZD', 'nz, nzl, new zealand', 'nzx nze xnze nz', 'new zealand'],
  ['.JO', 'ZAR', 'za, zaf, south africa', 'jse jnb xjse sj', 'johannesburg'],
  ['.TA', 'ILS', 'il, isr, israel', 'tase tlv xtae', 'tel aviv'],
  ['.SR', 'SAR', 'sa, sau, saudi arabia', 'sau xsau ab', 'tadawul|saudi'],
  ['.QA', 'QAR', 'qa, qat, qatar', 'qse doh dsmd qd', 'qatar'],
  ['.KW', 'KWD', 'kw, kwt, kuwait', 'kuw xkuw kk', 'kuwait'],
  // Last, since “Nyse Euronext Paris” and “Nasdaq Stockholm” hold these words too.
  [US, 'USD', 'us, usa, u.s., united states, united states of america',
    'us usa us_market nas nsdq nms ngm ncm ngs nyq nys ase amex arca pcx cboe bats bts bzx iex iexg xnys xnas xngs xnms xncm xase arcx mkt island pink pnk oqx oqb otcm otcqx otcqb un uw uq ua up n q a p z v',
    'nyse(?! euronext)\\w*|nasdaq(?! (?:omx|nordic|iceland|baltic|dubai|first north|riga|tallinn|vilnius))\\w*|new york|otc\\w*|cboe bzx|american stock|united states'],
];

const markets = MARKETS.map(([suffix, currency, countries, codes, words]) => ({
  suffix,
  currency,
  countries: countries.split(', '),
  codes: codes.split(' '),
  words: new RegExp(`\\b(?:${words})\\b`),
}));

/** The usual ticker suffix of the exchange with this code or name. Undefined when it is unknown, or could be two (TSE). */
export const suffixOfExchange = remembering((name) => {
  const text = name.toLowerCase();
  return (markets.find(({ codes }) => codes.includes(text)) ?? markets.find(({ words }) => words.test(text)))
    ?.suffix;
});

/** A country's main exchange, if it trades in `currency`. Either alone says too little: companies list abroad, and brokers convert. */
export function suffixOfHome(country: string, currency: string): string | undefined {
  const name = country.toLowerCase();
  return markets.find(
    (market) => name !== '' && market.currency === currency && market.countries.includes(name),
  )?.suffix;
}

export const isUnitedStates = (country: string) => suffixOfHome(country, 'USD') === US;

export function currencyOfSuffix(suffix: string): string | undefined {
  return markets.find((market) => market.suffix === suffix)?.currency;
}
