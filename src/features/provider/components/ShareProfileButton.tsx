import { Button } from '@/components/ui/Button';
import { useAction } from '@/services/queries/useAction';

import { shareProfile } from '../profileFile';

export function ShareProfileButton() {
  const share = useAction({ mutationFn: shareProfile });
  return <Button label="Share as a file" onPress={share.run} />;
}
