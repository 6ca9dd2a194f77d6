import { Screen } from '@/components/ui/Screen';

export function FiguresScreen() {
  return <Screen title="Your figures" />;
}
