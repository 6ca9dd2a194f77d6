import { z } from 'zod/v3';

import { isCurrencyCode } from '@/utils/money';
import { oneLine } from '@/utils/reportedValues';
import { PROVIDER_FAILURES } from '../../market-data/failures';
import { NUMBER_FUNDAMENTALS, TEXT_FUNDAMENTALS } from '../../market-data/types';
import { expressionFault } from './expressions';
import { inReadingOrder } from './operatorOrder';
import { PATH_PLACEHOLDERS } from './requestPath';

export const MAX_REQUESTS = 12;
const OPTIONAL_FIELDS = ['quotedAt', 'statementsAt', ...TEXT_FUNDAMENTALS, ...NUMBER_FUNDAMENTALS] as const;

const filled = z.string().trim().min(1, 'must not be empty');

function checked(faultOf: (text: string) => string | null) {
  return filled.superRefine((text, context) => {
    const message = faultOf(text);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

export function isSafeOrigin({ protocol, hostname }: URL): boolean {
  return protocol === 'https:' || /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/.test(hostname);
}

function baseUrlFault(text: string): string | null {
  if (!/^https?:\/\/[^\s/]\S*$/i.test(text) || !URL.canParse(text))
    return 'must be an address such as https://api.example.com';
  if (/[@?#\\{]/.test(text)) return 'must hold no sign-in, query, fragment or placeholder';
  return isSafeOrigin(new URL(text)) ? null : 'must use HTTPS; HTTP is allowed only on loopback';
}

function pathWith(...placeholders: string[]) {
  return checked((path) => {
    if (!/^\/(?!\/)[^\s\\#]*$/.test(path))
      return 'must start with a single “/” and hold no space, “\\” or “#”';
    const unknown = path.match(/\{[^}]*\}?/g)?.find((placeholder) => !placeholders.includes(placeholder));
    return unknown ? `${unknown} is not a placeholder here; use ${placeholders.join(', ')}` : null;
  });
}

type ExpressionSchema = z.ZodType<string, z.ZodTypeDef, string>;

function fieldsOf(expression: ExpressionSchema) {
  const optional = Object.fromEntries(
    OPTIONAL_FIELDS.map((field) => [field, expression.optional()]),
  ) as Record<(typeof OPTIONAL_FIELDS)[number], z.ZodOptional<ExpressionSchema>>;
  return z.strictObject({ price: expression, currency: expression, ...optional });
}

function orderFault(expression: string): string | null {
  const bracketed = inReadingOrder(expression);
  return bracketed === expression
    ? null
    : `it would be worked out in another order than it reads; write ${bracketed}`;
}

const keyPlacement = z.strictObject({
  in: filled.toLowerCase().pipe(z.enum(['query', 'header'])),
  name: filled.regex(/^[\w.-]+$/, 'may hold only letters, digits, “_”, “.” and “-”'),
  prefix: z
    .string()
    .regex(/^[ -~]*$/, 'may hold only plain ASCII')
    .default(''),
});

const allowed = z.number().int('must be a whole number').min(1, 'must be 1 or more').optional();

const requests = z
  .record(
    z.strictObject({
      path: pathWith(...PATH_PLACEHOLDERS),
      optional: z.boolean().default(false),
      cost: allowed,
    }),
  )
  .refine((all) => Object.keys(all).length <= MAX_REQUESTS, `may hold at most ${MAX_REQUESTS} requests`)
  // Otherwise one company's figures would stand under every ticker.
  .refine(
    (all) => Object.values(all).some(({ path }) => path.includes('{symbol}')),
    'needs a path with {symbol}',
  );

const limits = z.strictObject({
  perSecond: allowed,
  perMinute: allowed,
  perHour: allowed,
  perDay: allowed,
  perMonth: allowed,
  dayStartsAt: filled
    .regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'must be a time such as “05:00”, in UTC')
    .optional(),
});

const profileOf = (expression: ExpressionSchema) =>
  z
    .strictObject({
      // It is shown as each scan's source, on screens, in exports and at the terminal.
      name: z.string().transform(oneLine).pipe(filled.max(60, 'may have at most 60 characters')),
      baseUrl: checked(baseUrlFault),
      key: keyPlacement.optional(),
      classSeparator: z.string().max(1, 'must be one character, or empty').default('.'),
      exchangeSuffix: z
        .string()
        .trim()
        .toUpperCase()
        .regex(/^(?:[.-][A-Z]+)?$/, 'must be empty, or a suffix such as “.L”')
        .optional(),
      fallbackCurrency: filled.refine(isCurrencyCode, 'must be a currency code such as “USD”').optional(),
      requests,
      quoteRequests: z.array(filled).min(1, 'must name a request').optional(),
      errors: z.array(z.strictObject({ kind: z.enum(PROVIDER_FAILURES), when: expression })).default([]),
      limits: limits.optional(),
      search: z.strictObject({ path: pathWith('{query}'), rows: expression }).optional(),
      fields: fieldsOf(expression),
    })
    .superRefine((profile, context) => {
      const unknown = profile.quoteRequests?.find((name) => !Object.keys(profile.requests).includes(name));
      if (unknown)
        context.addIssue({
          code: 'custom',
          path: ['quoteRequests'],
          message: `no request is named ${unknown}`,
        });
    });

export const profileSchema = profileOf(checked((text) => expressionFault(text) ?? orderFault(text)));

/** A profile that is already in use cannot be sent back to its author, so its arithmetic is put in reading order. */
export const savedProfileSchema = profileOf(
  checked(expressionFault).pipe(z.string().transform(inReadingOrder)),
);

export type ProviderProfile = z.infer<typeof profileSchema>;
