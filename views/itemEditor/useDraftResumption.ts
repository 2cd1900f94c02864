// Reopens the Item Editor at launch if the process ended with unsaved changes in it.

import { useEffect } from 'react';

import { getDraftRouteParams, recoverItemDraft } from '../../core/records/itemDraft';
import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function useDraftResumption(): void {
  const core = useAppCore();
  const navigation = useAppNavigation();

  useEffect(() => {
    const draft = recoverItemDraft(core);
    if (!draft) return;
    const params = getDraftRouteParams(draft);
    // Leaving the editor then leads to the same screens as it did before.
    navigation.navigate('CollectionDetail', { collectionId: params.collectionId });
    if (params.itemId) navigation.navigate('ItemDetail', { itemId: params.itemId });
    navigation.navigate('ItemEditor', params);
  }, [core, navigation]);
}
