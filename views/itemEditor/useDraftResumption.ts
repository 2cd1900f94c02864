// Reopens the Item Editor at launch if the process ended with unsaved changes in it.

import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { getDraftRouteParams, recoverItemDraft } from '../../core/records/itemDraft';
import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function useDraftResumption(): void {
  const core = useAppCore();
  const navigation = useAppNavigation();
  const tabsRouteKey = useRoute().key;

  useEffect(() => {
    const draft = recoverItemDraft(core);
    if (!draft) return;
    const params = getDraftRouteParams(draft);
    const { collectionId, itemId } = params;
    // The screens below the editor are those that Save and Cancel return to.
    navigation.reset({
      routes: [
        // The same key keeps the tabs mounted, so this effect does not run again.
        { key: tabsRouteKey, name: 'Tabs' },
        { name: 'CollectionDetail', params: { collectionId } },
        ...(itemId ? [{ name: 'ItemDetail', params: { itemId } } as const] : []),
        { name: 'ItemEditor', params },
      ],
    });
  }, [core, navigation, tabsRouteKey]);
}
