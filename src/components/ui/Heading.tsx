import type { ReactNode } from 'react';
import { Column } from './Box';
import { Text } from './Text';

export interface HeadingProps {
  /** A small accent line above the title. */
  eyebrow?: string;
  title: string;
  subtitle?: string;
  /** The larger size, for a track. */
  hero?: boolean;
}

export function Heading({ eyebrow, title, subtitle, hero }: HeadingProps): ReactNode {
  return (
    <Column gap={hero ? 'xs' : 'xxs'}>
      {!!eyebrow && (
        <Text variant="label" color="accent" numberOfLines={2}>
          {eyebrow}
        </Text>
      )}
      <Text variant={hero ? 'hero' : 'title'} role="heading" numberOfLines={3}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant={hero ? 'large' : 'body'} color="secondary" numberOfLines={3}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
