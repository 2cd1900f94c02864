// Shows the Terms or the Privacy page.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Card, Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];

  return (
    <Screen>
      <Header title={title} />
      <ScreenScrollView>
        <Card padding={16} backgroundColor="$accentSoft">
          <Text variant="heading">{summary}</Text>
        </Card>
        <Group>
          {sections.map(({ heading, body }) => (
            <View key={heading} padding={16} gap={4}>
              <Text role="heading" variant="label" weight="semibold">
                {heading}
              </Text>
              <Text isSecondary>{body}</Text>
            </View>
          ))}
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}
