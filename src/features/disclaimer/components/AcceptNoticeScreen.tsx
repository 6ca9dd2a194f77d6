import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Layout';
import { Heading } from '@/components/ui/Text';
import { usePageStyle } from '@/components/ui/usePageStyle';
import { palette } from '@/constants/theme';
import { useAction } from '@/services/queries/useAction';
import { causeOf } from '@/utils/explainedError';

import { saveAcceptance } from '../acceptance';
import { FULL_NOTICE } from '../wording';
import { FullNotice } from './FullNotice';

const REWORDED = 'The wording of this notice has changed since you accepted it. Your data is untouched.';

export function AcceptNoticeScreen({ reworded }: { reworded: boolean }) {
  const page = usePageStyle();
  const client = useQueryClient();
  // After "Delete all data", nothing from before may linger in memory either.
  useEffect(() => client.removeQueries({ type: 'inactive' }), [client]);
  const accept = useAction({ mutationFn: saveAcceptance, meta: { shownInline: true } });
  return (
    <View role="main" style={styles.fill}>
      {/* Focusable, so that the text can be scrolled by keyboard. */}
      <ScrollView tabIndex={0} contentContainerStyle={page}>
        <Column gap="md">
          <Heading level={1}>{FULL_NOTICE.title}</Heading>
          {reworded && <Callout tone="caution" message={REWORDED} />}
          <FullNotice />
        </Column>
      </ScrollView>
      <View style={styles.footer}>
        <Column style={page}>
          {accept.error && <Callout message={causeOf(accept.error)} />}
          <Button kind="filled" label="I understand" onPress={accept.run} />
        </Column>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopColor: palette.border, borderTopWidth: 1 },
});
