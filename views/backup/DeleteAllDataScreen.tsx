// Deletes everything on this phone after a typed confirmation.

import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EditorScrollView } from '../../components/form/EditorScreen';
import { InputField } from '../../components/form/InputField';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getUserMessage } from '../../core/errors';
import { useAppCore } from '../../hooks/useAppCore';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { ExportRow } from './ExportRow';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataScreen({ navigation }: ScreenProps<'DeleteAllData'>): ReactElement {
  const { deleteAllData, formatter } = useAppCore();
  const { items, photos, settings } = useRecords();
  const showToast = useToast();
  const [typedText, setTypedText] = useState('');
  const { mutate, isPending, error } = useMutation({ mutationFn: deleteAllData });

  const isDeleted = !settings.onboarded && !isPending;
  useEffect(() => {
    if (!isDeleted) return;
    if (error) {
      showToast({ message: 'Some files remain. Reopen Vitrine to finish.', isError: true });
    }
    navigation.reset({ index: 0, routes: [{ name: 'Onboarding' }] });
  }, [isDeleted, error, navigation, showToast]);

  const itemCount = formatter.formatCount(items.rowCount, 'item');
  const photoCount = formatter.formatCount(photos.rowCount, 'photo');
  return (
    <Screen>
      <Header title="Delete all data" />
      <EditorScrollView>
        <View alignItems="center" gap={8} paddingTop={8}>
          <IconTile icon="trash-outline" tint="red" size={64} />
          <Text role="heading" variant="title" textAlign="center" marginTop={8}>
            This can’t be undone
          </Text>
          <Text isSecondary textAlign="center">
            {`Vitrine deletes ${itemCount}, ${photoCount} and every collection, event, value, reminder and draft from this phone.`}
          </Text>
        </View>
        <Group title="Keep a copy first">
          <ExportRow />
        </Group>
        <Group footnote="Your subscription, the app lock and exports saved elsewhere stay as they are.">
          <InputField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            onSubmitEditing={undefined}
          />
        </Group>
        {error && <Banner tint="red" title={getUserMessage(error)} />}
        <Button
          label="Delete all data"
          variant="destructive"
          isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
          isBusy={isPending}
          onPress={() => mutate()}
        />
      </EditorScrollView>
    </Screen>
  );
}
