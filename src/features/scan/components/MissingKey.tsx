import { KeyMissingError } from '@/services/market-data/failures';
import { useLateCode } from '@/services/queries/useLateCode';

const loadPrompt = () => import('@/features/provider-key/components/KeyPrompt');

/** Asks for the key there and then, when that is all that is missing. */
export function MissingKey({ error, onSaved }: { error: unknown; onSaved: () => void }) {
  const host = error instanceof KeyMissingError ? error.host : null;
  const KeyPrompt = useLateCode('keyPrompt', loadPrompt, host !== null).data?.KeyPrompt;
  return host !== null && KeyPrompt && <KeyPrompt host={host} onSaved={onSaved} />;
}
