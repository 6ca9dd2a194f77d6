import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GlyphButton } from './Button';
import { Column, Inline, Wrap } from './Layout';
import { Heading, Text } from './Text';

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** A tab has the Settings gear; any other screen has a back button. */
  tab?: boolean;
  /** At the end of the title's line, before any gear. */
  control?: ReactNode;
};

/** A screen opened from a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, subtitle, tab, control }: HeaderProps) {
  return (
    <Column gap="xs">
      {tab ? (
        <Wrap spread>
          <Heading level={1}>{title}</Heading>
          <Inline>
            {control}
            <GlyphButton label="Settings" icon="settings" onPress={() => router.navigate('/settings')} />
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
