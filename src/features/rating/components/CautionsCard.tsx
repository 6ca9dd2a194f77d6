import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';

export function CautionsCard({ cautions }: { cautions: string[] }) {
  if (cautions.length === 0) return null;
  return (
    <Card title="Cautions" stripe="caution">
      <Bullets lines={cautions} tone="caution" />
    </Card>
  );
}
