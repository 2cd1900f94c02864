// Asks for the name of the first collection.

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import { HeaderBar } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { BottomBar, useContentStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ShelfIllustration } from './illustrations/ShelfIllustration';
import { RestoreButton } from './RestoreButton';
import type { FirstCollectionForm } from './useFirstCollectionForm';
import { useIsShortWindow } from './useIsShortWindow';

const NAME_SUGGESTIONS = ['Watches', 'Jewelry', 'Art', 'Coins', 'Cards', 'Heirlooms'];

/** Leaves room for the field's error message and the button between the caret and the keyboard. */
const KEYBOARD_GAP = 130;

interface NameStepProps {
  form: FirstCollectionForm;
  onBack: () => void;
}

export function NameStep({ form, onBack }: NameStepProps): ReactElement {
  const { control, errorMessage, isBusy, submitForm } = form;
  const isShortWindow = useIsShortWindow();
  const { bottom: bottomInset } = useSafeAreaInsets();

  return (
    <>
      <HeaderBar>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        <View flex={1} alignItems="flex-end">
          <RestoreButton />
        </View>
      </HeaderBar>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle()}
      >
        {!isShortWindow && (
          <View height={170}>
            <ShelfIllustration />
          </View>
        )}
        <View gap={8}>
          <Text
            role="heading"
            variant={isShortWindow ? 'title' : 'largeTitle'}
            maxFontSizeMultiplier={1.5}
          >
            Name your first collection
          </Text>
          <Text isSecondary>You can rename it at any time.</Text>
        </View>
        <View gap={8}>
          <Group>
            <TextField
              control={control}
              name="name"
              label="Collection name"
              placeholder="What do you collect?"
              autoCapitalize="sentences"
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
          </Group>
          <NameSuggestions form={form} />
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(bottomInset - 16, 0) }}>
        <BottomBar background="background">
          {errorMessage !== undefined && <Banner tint="red" title={errorMessage} />}
          <Button label="Create collection" isBusy={isBusy} onPress={submitForm} />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}

function NameSuggestions({
  form: { control, setName },
}: Pick<NameStepProps, 'form'>): ReactElement {
  const name = useWatch({ control, name: 'name' });
  return (
    <XStack role="radiogroup" aria-label="Suggested names" flexWrap="wrap" columnGap={8}>
      {NAME_SUGGESTIONS.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === name}
          onPress={() => setName(suggestion)}
        />
      ))}
    </XStack>
  );
}
