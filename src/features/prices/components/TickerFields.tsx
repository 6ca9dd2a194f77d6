import { Field } from '@/components/ui/Field';

type Bound = { value: string; problem?: string; onChangeText: (text: string) => void };

export function TickerField(field: Bound) {
  return <Field label="Ticker" {...field} />;
}

export function CurrencyField(field: Bound) {
  return (
    <Field
      label="Currency"
      hint="In its main unit: pounds, not pence."

      {...field}
    />
  );
}
