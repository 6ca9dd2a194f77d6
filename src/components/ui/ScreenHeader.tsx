import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GlyphButton } from './Button';
import { Column, Inline } from './Layout';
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
      <Inline gap="md">
        {!tab && <GlyphButton label="Back" icon="back" onPress={goBack} />}
        <Column grow>
          <Heading level={1} variant={tab ? 'title' : 'verdict'}>
            {title}
          </Heading>
        </Column>
        <Inline>
          {control}
          {tab && (
            <GlyphButton label="Settings" icon="settings" onPress={() => router.navigate('/settings')} />
          )}
        </Inline>
      </Inline>
      {subtitle ? <Text muted>{subtitle}</Text> : null}
    </Column>
  );
}
