import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';

import { FULL_NOTICE } from '../wording';

export function FullNotice() {
  return (
    <>
      <Text variant="lead">{FULL_NOTICE.summary}</Text>
      <Card stripe="caution">
        {FULL_NOTICE.sections.map(({ heading, text }) => (
          <Column key={heading} gap="xxs">
            <Heading variant="lead" tone="caution">
              {heading}
            </Heading>
            <Text>{text}</Text>
          </Column>
        ))}
      </Card>
    </>
  );
}
