// The button that opens the loss PDF. It tells a free user beforehand that the PDF needs Plus.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Button, type ButtonProps } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsPlusActive } from '../../hooks/usePlus';

export function LossPdfButton(props: Pick<ButtonProps, 'onPress' | 'variant'>): ReactElement {
  const isPlusActive = useIsPlusActive();
  return (
    <View gap={8}>
      <Button label="Create loss PDF" icon="document-text-outline" {...props} />
      {!isPlusActive && (
        <Text variant="caption" isSecondary textAlign="center">
          The PDF needs Vitrine Plus.
        </Text>
      )}
    </View>
  );
}
