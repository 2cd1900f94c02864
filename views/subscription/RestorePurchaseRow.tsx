// A row that restores Plus from the store account, and shows the result.

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useIsPlusActive } from '../../hooks/usePlus';
import {
  NOTHING_TO_RESTORE_MESSAGE,
  STORE_UNAVAILABLE_MESSAGE,
  useRestoreMutation,
} from './useStoreRequests';

const ROW_PROPS = { title: 'Restore purchase', icon: 'diamond-outline', tint: 'accent' } as const;

export function RestorePurchaseRow(): ReactElement {
  const colors = useColors();
  const isPlusActive = useIsPlusActive();
  const restore = useRestoreMutation();

  function getResultText(): string | undefined {
    if (isPlusActive) return 'Vitrine Plus is active';
    if (restore.isError) return STORE_UNAVAILABLE_MESSAGE;
    return restore.data === 'notFound' ? NOTHING_TO_RESTORE_MESSAGE : undefined;
  }

  const resultText = getResultText();
  useAnnouncement(restore.isIdle ? undefined : resultText);

  if (isPlusActive) {
    const checkmark = <Icon name="checkmark-circle" size={24} color="green" />;
    return <Row {...ROW_PROPS} subtitle={resultText} trailing={checkmark} />;
  }
  if (restore.isPending) {
    const spinner = <ActivityIndicator color={colors.textSecondary} aria-hidden />;
    return <Row {...ROW_PROPS} subtitle="Asking the store…" trailing={spinner} />;
  }
  return (
    <Row
      {...ROW_PROPS}
      subtitle={resultText ?? 'If you subscribe to Vitrine Plus'}
      onPress={() => restore.mutate()}
    />
  );
}
