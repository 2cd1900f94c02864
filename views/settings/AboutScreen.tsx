// Says what Vitrine is and is not, with its version and legal pages.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { BrandMark } from '../../components/BrandMark';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DECLARED_VALUE_NOTICE } from '../../constants/labels';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { appVersion } = useServices().system;

  return (
    <Screen>
      <Header title="About" />
      <ScreenScrollView>
        <View alignItems="center" paddingVertical={8} gap={2}>
          <View padding={20} marginBottom={12} borderRadius={26} backgroundColor="$accentSoft">
            <BrandMark size={64} />
          </View>
          <Text role="heading" variant="title">
            Vitrine
          </Text>
          <Text isSecondary>Version {appVersion}</Text>
        </View>
        <Group>
          <Row
            title="Vitrine only keeps records"
            subtitle={`It gives no valuations, no authentication and no financial advice. ${DECLARED_VALUE_NOTICE}`}
            icon="book-outline"
            tint="violet"
          />
          <Row
            title="Everything stays on this phone"
            subtitle="There is no account, cloud storage or tracking. Records leave only when you share a PDF or an export."
            icon="phone-portrait-outline"
            tint="green"
          />
        </Group>
        <Group footnote="Set in Inter, under the SIL Open Font License. Icons by Ionicons, under the MIT License.">
          <Row
            title="Privacy"
            icon="eye-off-outline"
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <Row
            title="Terms"
            icon="document-text-outline"
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}
