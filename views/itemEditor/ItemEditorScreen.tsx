// Adds, duplicates or edits one item.

import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '../../components/Banner';
import { EditorScrollView } from '../../components/form/EditorScreen';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { PhotoEditorScreen } from '../../components/photos/PhotoEditorScreen';
import { PhotoField } from '../../components/photos/PhotoField';
import type { ItemEditorTarget } from '../../constants/routes';
import type { ItemEditorParams } from '../../core/records/itemForm';
import { useAppCore } from '../../hooks/useAppCore';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { CustomFieldsSection } from './CustomFieldsSection';
import { AcquisitionSection, ConditionSection, IdentitySection } from './ItemSections';
import { useItemEditor } from './useItemEditor';

/** Keeps the section that `target` names clear of the header. */
const TARGET_TOP_GAP = 8;

export function ItemEditorScreen({ route: { params } }: ScreenProps<'ItemEditor'>): ReactElement {
  const getRecords = useAppCore().repository.records.getValue;
  const [storedItem] = useState(() => getRecords().items.getById(params.itemId));

  if (params.itemId !== undefined && !storedItem) return <MissingRecordScreen noun="item" />;
  return <ItemEditor params={params} />;
}

function ItemEditor({ params }: { params: ItemEditorParams }): ReactElement {
  const { editor, attachments, isRestored } = useItemEditor(params);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pendingTargetRef = useRef(params.target);
  const isNewItem = params.itemId === undefined;
  const { control } = editor;

  function scrollToTarget(target: ItemEditorTarget, { nativeEvent }: LayoutChangeEvent): void {
    if (pendingTargetRef.current !== target) return;
    pendingTargetRef.current = undefined;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - TARGET_TOP_GAP, animated: false });
  }

  return (
    <PhotoEditorScreen
      editor={editor}
      attachments={attachments}
      title={isNewItem ? 'New item' : 'Edit item'}
      hasChanges={isRestored}
    >
      <EditorScrollView ref={scrollRef}>
        {isRestored && <Banner icon="refresh-outline" title="Your unsaved changes are back" />}
        <PhotoField attachments={attachments} kind="item" />
        <View onLayout={(event) => scrollToTarget('serialNumber', event)}>
          <IdentitySection control={control} focusesSerial={params.target === 'serialNumber'} />
        </View>
        <AcquisitionSection control={control} isNewItem={isNewItem} />
        <View onLayout={(event) => scrollToTarget('receipts', event)}>
          <PhotoField attachments={attachments} kind="receipt" title="Receipts" />
        </View>
        <ConditionSection control={control} />
        <PhotoField attachments={attachments} kind="condition" title="Condition photos" />
        <Group title="Details">
          <TextField
            control={control}
            name="description"
            label="Description"
            placeholder="Anything else worth recording"
            multiline
          />
        </Group>
        <CustomFieldsSection control={control} />
      </EditorScrollView>
    </PhotoEditorScreen>
  );
}
