// One search result: the item, its collection, and the matching fields with the match marked.

import type { ReactElement } from 'react';

import { StatusBadge } from '../../components/Badge';
import { ItemRow } from '../../components/ItemRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { STATUS_LABELS } from '../../constants/labels';
import { getItemValue } from '../../core/records/totals';
import type { Item } from '../../core/records/types';
import { getMatchExcerpts, type TextSegment } from '../../core/search/matchExcerpts';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';

export function SearchResultRow({ item, query }: { item: Item; query: string }): ReactElement {
  const navigation = useAppNavigation();
  const records = useRecords();
  const { formatMoney } = useFormatter();
  const excerpts = getMatchExcerpts(records, item, query);
  const value = getItemValue(records, item.id);
  const detailsText = joinDetails([
    records.collections.getById(item.collectionId)?.name,
    value && formatMoney(value),
  ]);
  const accessibleName = joinDetails([
    item.title,
    detailsText,
    item.status !== 'owned' && STATUS_LABELS[item.status],
    ...excerpts.fields.map(
      ({ label, segments }) => `${label}: ${segments.map(({ text }) => text).join('')}`,
    ),
  ]);

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    >
      <ItemRow item={item} title={<Segments segments={excerpts.title} />} maxTitleLineCount={3}>
        <Text variant="caption" isSecondary numberOfLines={2}>
          {detailsText}
        </Text>
        {excerpts.fields.map(({ label, segments }, index) => (
          <Text key={index} variant="caption" numberOfLines={3}>
            <Text variant="caption" weight="medium" isSecondary>
              {label}:{' '}
            </Text>
            <Segments segments={segments} variant="caption" />
          </Text>
        ))}
        <StatusBadge status={item.status} />
      </ItemRow>
    </Touchable>
  );
}

function Segments({
  segments,
  variant,
}: {
  segments: readonly TextSegment[];
  variant?: 'caption';
}): ReactElement {
  return (
    <>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant={variant} weight="semibold" backgroundColor="$accentSoft">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </>
  );
}
