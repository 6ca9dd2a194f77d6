import { useState } from 'react';

import { Chip } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Column, Wrap } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import { useStored } from '@/services/queries/useStored';
import { numberText } from '@/utils/numberText';
import { tidyTyping } from '@/utils/reading';

import { readIndustries } from '../stockLists';
import type { ListControls } from '../useListView';

const MOST_SHOWN = 8;

/** The largest industries, and a field that finds the others. */
export function IndustryChoices({
  controls: { view, setFilter, toggleUnfolded },
}: {
  controls: ListControls;
}) {
  const query = useStored(['industries'], readIndustries);
  const [typed, setTyped] = useState('');
  const sought = tidyTyping(typed).toLowerCase();
  const choice = (industry: string) =>
    ({
      role: 'radio',
      checked: industry.toLowerCase() === view.industry.toLowerCase(),
      onPress: () => {
        setFilter({ industry });
        toggleUnfolded('industries');
      },
    }) as const;
  return (
    <Loaded query={query} height={size.touch}>
      {(industries) => {
        const found = industries.filter(({ industry }) => industry.toLowerCase().includes(sought));
        return (
          <Column gap="xs">
            {industries.length > MOST_SHOWN && (
              <Field label="Find an industry" value={typed} onChangeText={setTyped} />
            )}
            <Wrap role="radiogroup" aria-label="Industry" gap="xs">
              <Chip {...choice('')} label="All industries" />
              {found.slice(0, MOST_SHOWN).map(({ industry, count }) => (
                <Chip key={industry} {...choice(industry)} label={`${industry} (${numberText(count)})`} />
              ))}
            </Wrap>
            {found.length > MOST_SHOWN && (
              <Text
                variant="small"
                muted
              >{`And ${numberText(found.length - MOST_SHOWN)} more. Type a name to find one.`}</Text>
            )}
            {found.length === 0 && (
              <Text variant="small" muted>
                {sought ? 'None of your scans has such an industry.' : 'None of your scans has an industry.'}
              </Text>
            )}
          </Column>
        );
      }}
    </Loaded>
  );
}
