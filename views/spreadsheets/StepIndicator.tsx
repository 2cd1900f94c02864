// Shows which step of the import is open.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const STEP_LABELS = { columns: 'Columns', questions: 'Questions', preview: 'Preview' };

export type Step = keyof typeof STEP_LABELS;

const STEPS = Object.keys(STEP_LABELS) as Step[];

export function StepIndicator({ currentStep }: { currentStep: Step }): ReactElement {
  const currentIndex = STEPS.indexOf(currentStep);
  useAnnouncement(`Step ${currentIndex + 1} of ${STEPS.length}: ${STEP_LABELS[currentStep]}`);

  return (
    <XStack aria-hidden paddingHorizontal="$screen" paddingTop={4} paddingBottom={12} gap={6}>
      {STEPS.map((step, index) => (
        <View key={step} flex={1} gap={6}>
          <View
            height={4}
            borderRadius={2}
            backgroundColor={index <= currentIndex ? '$accent' : '$border'}
          />
          <Text
            variant="caption"
            weight={step === currentStep ? 'semibold' : 'regular'}
            isSecondary={step !== currentStep}
            maxFontSizeMultiplier={1.3}
          >
            {STEP_LABELS[step]}
          </Text>
        </View>
      ))}
    </XStack>
  );
}
