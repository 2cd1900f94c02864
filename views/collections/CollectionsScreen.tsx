// The Collections tab: the overall totals and one card per collection.

import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { View, XStack } from 'tamagui';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LargeAmount } from '../../components/LargeAmount';
import { Screen, ScreenScrollView, useContentStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getSortedCollections } from '../../core/records/collections';
import { getOverallTotals } from '../../core/records/collectionTotals';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlanGuard } from '../../hooks/usePlus';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import { ExportNotice } from '../backup/ExportNotice';
import { CollectionCard } from './CollectionCard';
import { formatItemCounts } from './formatItemCounts';
import { NewCollectionSheet } from './NewCollectionSheet';

export function CollectionsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const guardByPlan = usePlanGuard();
  const contentStyle = useContentStyle();
  const collections = getSortedCollections(useRecords());
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  function openNameSheet(): void {
    guardByPlan('collectionLimit', () => setIsNameSheetOpen(true));
  }

  const headerButtons = (
    <>
      <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon="add"
        label="New collection"
        background="accentSoft"
        onPress={openNameSheet}
      />
    </>
  );

  return (
    <Screen>
      <TabHeader title="Collections" trailing={collections.length > 0 && headerButtons} />
      {collections.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            title="No collections yet"
            message="A collection keeps related items together, with its own totals and inventory."
          >
            <Button label="New collection" icon="add" onPress={openNameSheet} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <FlatList
          data={collections}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CollectionCard collection={item} />}
          ListHeaderComponent={ListHeader}
          contentContainerStyle={[contentStyle, { paddingTop: 0, paddingBottom: 24, gap: 14 }]}
        />
      )}
      <NewCollectionSheet
        isOpen={isNameSheetOpen}
        onClose={() => setIsNameSheetOpen(false)}
        onCreated={({ id }) => navigation.navigate('CollectionDetail', { collectionId: id })}
      />
    </Screen>
  );
}

function ListHeader(): ReactElement {
  const formatter = useFormatter();
  const totals = getOverallTotals(useRecords());
  const fontSize = totals.amounts.length > 2 ? 21 : 26;

  return (
    <View gap={14}>
      <View gap={2}>
        <Text variant="caption" isSecondary>
          {joinDetails([
            totals.amounts.length > 0 && 'Declared value',
            formatItemCounts(formatter, totals),
          ])}
        </Text>
        <XStack flexWrap="wrap" columnGap={16}>
          {totals.amounts.map((money) => (
            <LargeAmount key={money.currency} money={money} fontSize={fontSize} />
          ))}
        </XStack>
      </View>
      <ExportNotice />
    </View>
  );
}
