import type { Phrases } from './phrases';

export type Concern = {
  /** As a reason names it. */
  business: string;
  phrases: Phrases;
  /** Further words that give it away in a company's name, written without accents. */
  inNames?: Phrases;
};

export const BANKING: Concern = {
  business: 'conventional banking or insurance',
  phrases: `bank, banking, banker, bancassurance, thrift, savings institution/association, savings & loan,
    building society, credit union, depository institution, insurance, insurer, reinsurance, reinsurer,
    life/general assurance, assurer, casualty, life & health, accident & health, nonlife, surety`,
  inNames: `bancorp, bancorporation, bancshares, bankshares, banco, banca, banque, bankasi, assurance,
    seguros, assicurazioni, versicherung, asuransi, sigorta`,
};

export const EXCLUDED: Concern[] = [
  {
    business: 'alcohol',
    phrases: `alcohol, alcoholic, beer, brewer, brewery, brewing, brewpub, microbrewery, malt beverage,
      cider, cidery, distiller, distillery, distilling, liquor, liqueur, spirits, whisky, whiskey, vodka,
      brandy, rum, tequila, cognac, baijiu, soju, hard seltzer, wine, winery, winemaker, winemaking, vintner,
      champagne`,
    inNames: 'vineyard, brasserie, brauerei, bier, bir, bira, cerveceria, cervecerias, cervejaria, vina',
  },
  {
    business: 'tobacco',
    phrases: `tobacco, tobacconist, cigarette, cigar, cigarillo, kretek, snuff, snus, shisha, hookah,
      nicotine, vape, vaping, smokeless product`,
    inNames: 'tabak, tabac, tabaco, tabacos, tabacalera, rokok',
  },
  {
    business: 'gambling',
    phrases: `gambling, casino, betting, bookmaker, bookmaking, sportsbook, sports book, lottery, lotto,
      wagering, igaming, bingo, poker, pachinko, slot machine, number/numbers forecast, games of chance`,
    inNames: 'gaming, bet',
  },
  { business: 'pork', phrases: 'pork, hog, pig, piggery, swine, bacon, ham, lard' },
  {
    business: 'adult entertainment',
    phrases: `adult entertainment/content/film/media/publishing/video/website/magazine/toy/club, pornography,
      pornographic, porn, erotic, erotica, strip/gentlemens club, sex toy/shop`,
  },
  {
    business: 'weapons',
    phrases: `weapon, weaponry, ammunition, ammo, armament, arms, firearm, gun, handgun, rifle, artillery,
      missile, munition, ordnance, warhead, warship, torpedo, grenade`,
    inNames: 'defence, defense, shipbuilding, shipbuilder, shipyard, dockyard',
  },
  // Last, so that an Islamic name cannot excuse another excluded business in the same label.
  BANKING,
];

export const FINANCE: Concern = {
  business: 'interest-based finance',
  phrases: `finance, financing, financial, fintech, insurtech, microfinance, microfinancing, nbfc, nonbank,
    nonbanking, credit, lending, lender, loan, mortgage, savings, deposit, depository, debt, bond,
    fixed income, leasing, lease, lessor, hire purchase, factoring, pawn, pawnshop, pawnbroker, money,
    payment, remittance, investment, investing, investor, asset management/manager/backed, wealth, fund, etf,
    trust, equity, pension, annuity, securities, security dealer/trading/market, broker, brokerage, broking,
    stockbroker, stockbroking, exchange, capital market, venture capital, derivatives trading, futures,
    forex, crypto, cryptocurrency, bitcoin, blank check, shell company, spac, underwriting, underwriter,
    assurance, takaful, retakaful, modaraba, real estate investment trust, property investment trust/fund,
    real estate investment fund, electronic/online trading, trading platform/software/technology,
    contract hire`,
};

export const DEFENCE: Concern = {
  business: 'weapons',
  phrases: `aerospace, aeronautical, aeronautics, aircraft, avionics, defence, defense, military, naval,
    warfare, combat, tactical, armor, armour, armored, armoured, ballistic, explosive, drone, radar,
    space vehicle, national/homeland security, ship, shipbuilding, shipbuilder, shipyard, dockyard,
    vessel building/builder/construction, marine engineering/vessel`,
};

/** Lines of business that commonly hide an excluded one. */
export const AMBIGUOUS: Concern[] = [
  FINANCE,
  {
    business: 'conventional insurance',
    phrases: `health/healthcare/medical/dental plan/benefit/cover/scheme, health care plan,
      medical service plan, managed care/health/healthcare, health maintenance, hmo, fire & marine,
      marine & fire/aviation, aviation & marine, personal/commercial lines, medical aid, health protection,
      service contract, warranty`,
  },
  DEFENCE,
  {
    business: 'pork, alcohol or tobacco',
    phrases: `agriculture, agribusiness, agricultural/farm/agro/agri product/produce/production/commodity,
      farming, livestock, husbandry, animal production/product/processing, poultry, meat, sausage,
      slaughtering, abattoir, gelatin, gelatine, food, foodstuff, foodservice, beverage, drink, bottler,
      malt, hops, vineyard, grocer, grocery, supermarket, hypermarket,
      convenience/discount/variety/department store, duty free, staples merchandise/distribution,
      internet/online retail/retailer/retailing, ecommerce, e commerce, restaurant, catering, dining, eating,
      drinking, cafe, pub, bar, tavern, smoking, smokeless, rolling paper, food & tobacco,
      food & beverage/beverages & tobacco, food beverage/beverages & tobacco,
      food beverage/beverages tobacco, animal breeding/farm, hard tea/soda, pipe mixture, cattle`,
  },
  { business: 'intoxicants', phrases: 'cannabis, marijuana, hemp, psychedelic, recreational drug' },
  {
    business: 'gambling, alcohol or adult entertainment',
    phrases: `hotel, motel, hospitality, lodging, accommodation, resort, cruise, travel, tour, tourism,
      leisure, amusement, recreation, recreational, theme park, sport, racing, race track, racetrack,
      racecourse, club, nightclub, entertainment, media, multimedia, broadcasting, broadcaster, television,
      tv, cable & satellite, streaming, internet content, advertising, music, movie, cinema, theater,
      theatre, motion picture, film production/distribution/studio, gaming, game, videogame, esports, adult,
      dating, cable network/operator/service, radio network/station`,
  },
];

/** Permitted businesses whose names hold a word from above. */
export const HARMLESS: Phrases = `nonalcoholic beverage/drink, beverage/beverages/drinks nonalcoholic,
  beverage/beverages & nonalcoholic, alcohol free beverage/drink, soft drink/beverage,
  beverage/beverages soft, beverages soft drink, drinking water, beverage can,
  food packaging/container/machinery, food processing/product/products machinery/equipment,
  fish/shrimp/salmon/dairy/tree farming, blood/organ/tissue/cell/seed/data/power bank, pig iron,
  steel/iron bar, robotic arms, spray gun, thrift store, adult education/learning/care, adult day care,
  quality assurance, energy savings, mineral deposit, heat exchange,
  freight/customs/ship broker/brokerage/broking, container/cargo ship, property investment,
  ship owner/owning/operator/operation/management/charter/chartering/agency/agent,
  real estate investment/broker/brokerage, sport/sports goods/equipment/apparel/footwear/wear,
  recreational vehicle, storage media,
  grain/oilseed/soybean/wheat/corn/rice/cotton/sugarcane/vegetable/fruit/potato/shellfish farming,
  nut/cocoa/coffee/tea/palm/rubber/wind/solar farming, fruit/energy/juice/dairy/milk drink,
  fruit/dairy beverage, optical/magnetic media`;

/** In the name of a bank or insurer. Written without accents or apostrophes. */
export const ISLAMIC: Phrases = `islam, islami, islamic, islamique, islamia, islamiah, islamiya, islamiyah,
  islamiyya, alislami, bankislami, sharia, shariah, shariaa, shariat, shariya, shariyah, shariyat, shareea,
  shareeah, syaria, syariah, syariat, charia, chariah, takaful, takafol, takafuli, retakaful`;
