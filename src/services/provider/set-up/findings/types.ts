import type { ProviderProfile } from '../../profile/profileSchema';

export type FieldName = keyof ProviderProfile['fields'];

/** Each reply under its request's name, as a profile's expressions see them. */
export type Replies = Record<string, unknown>;

/** The example that the replies answer. `paths` holds each request's path, which can hint at its meaning. */
export type Example = { ticker: string; now: Date; paths: Record<string, string> };

export type FieldChoice = {
  expression: string;
  /** What a scan would read. Null, only ever in a question, when the name is there but empty for this company. */
  value: number | string | null;
  /** Where it comes from, in everyday words. */
  origin: string;
  /** The names of the requests that the expression reads. */
  requests: string[];
  /** Expressions for the dates of the statements that it reads. */
  dates?: string[];
  /** Set while the unit is in doubt. Choices with the same `group` are settled by one answer: the same `factor`. */
  unit?: { group: string; factor: number };
};

/** At most four choices, the likeliest first. `sure` means that the user is not asked. */
export type FieldFinding = { sure: boolean; choices: FieldChoice[] };

/** A field with no candidate is left out. */
export type Findings = Partial<Record<FieldName, FieldFinding>>;
