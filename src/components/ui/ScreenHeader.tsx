import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { finePrint, size } from '@/constants/theme';

import { GlyphButton } from './Button';
import { Column, Inline, Wrap } from './Layout';
import { Heading, Text } from './Text';

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** A tab has the Settings gear; any other screen has a back button. */
  tab?: boolean;
  /** For a tab that holds a list: the title, the subtitle and the buttons share one line. */
  dense?: boolean;
  /** At the end of the title's line, before any gear. */
  control?: ReactNode;
};

/** A screen opened from a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const LETTER_WIDTH = 11;

function SettingsButton() {
  return <GlyphButton label="Settings" icon="settings" onPress={() => router.navigate('/settings')} />;
}

function DenseHeader({ title, subtitle, control }: HeaderProps) {
  // The buttons move down before the title breaks. The subtitle takes whatever width is left.
  const flexBasis = title.length * LETTER_WIDTH * useWindowDimensions().fontScale;
  return (
    <Wrap gap="xs">
      <Column style={[styles.titles, { flexBasis }]}>
        <Heading level={1} style={styles.title}>
          {title}
        </Heading>
        <Text muted style={finePrint}>
          {subtitle || ' '}
        </Text>
      </Column>
      <Wrap gap="xs">
        {control}
        <SettingsButton />
      </Wrap>
    </Wrap>
  );
}

export function ScreenHeader({ dense, ...header }: HeaderProps) {
  const { title, subtitle, tab, control } = header;
  if (dense) return <DenseHeader {...header} />;
  return (
    <Column gap="xs">
      {tab ? (
        <Wrap spread>
          <Heading level={1}>{title}</Heading>
          <Inline>
            {control}
            <SettingsButton />
          </Inline>
        </Wrap>
      ) : (
        <Inline gap="md">
          <GlyphButton label="Back" icon="back" onPress={goBack} />
          <Column grow>
            <Heading level={1} variant="verdict">
              {title}
            </Heading>
          </Column>
          {control}
        </Inline>
      )}
      {subtitle ? <Text muted>{subtitle}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, gap: 0, justifyContent: 'center', minHeight: size.touch },
  title: { fontSize: 20, lineHeight: 24 },
});
