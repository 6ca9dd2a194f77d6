export type Entitlement = {
  isPremium: boolean;
  trialEndsAt: string | null;
  /** The end of the paid period; null while nothing has been bought. */
  expiresAt: string | null;
  lastVerifiedAt: string;
};

export type Offer = {
  /** Formatted by the store, with its currency. */
  price: string;
  period: string;
  trialDays: number;
  trialAvailable: boolean;
};

/** Every method rejects when the store fails or cannot be reached. */
export type Billing = {
  /** True when nothing is really charged, which the app then says. */
  readonly isTest: boolean;
  getOffer(): Promise<Offer>;
  /** Starts the trial while it is available, and otherwise subscribes. Null when the user cancels. */
  purchase(): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
};
