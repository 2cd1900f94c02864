import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';

export function CollectionsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const itemId = useRecords().items.getAll()[0]?.id ?? '';
  return (
    <Screen>
      <TabHeader title="Collections" />
      <Button label="Add value" onPress={() => navigation.navigate('ValueEditor', { itemId })} />
    </Screen>
  );
}
