// A card of rows with separators, and the title and footnote around it.

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { styled, View } from 'tamagui';

import { Text } from './Text';

export const Card = styled(View, {
  backgroundColor: '$surface',
  borderRadius: '$card',
  overflow: 'hidden',
});

export const Separator = styled(View, { height: 1, backgroundColor: '$border' });

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" weight="semibold" isSecondary paddingHorizontal={4}>
      {children}
    </Text>
  );
}

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" isSecondary paddingHorizontal={4}>
      {children}
    </Text>
  );
}

interface GroupProps {
  title?: string;
  footnote?: string;
  /** Each direct child is one row. */
  children: ReactNode;
}

export function Group({ title, footnote, children }: GroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View gap={8}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </View>
  );
}
