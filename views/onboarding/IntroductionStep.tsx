// The introduction: its panels, the page indicator, Skip and Continue.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { HeaderBar } from '../../components/Header';
import { BottomBar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { MIN_TOUCH_TARGET } from '../../constants/layout';
import { PanelPager } from './PanelPager';
import { PANELS } from './panels';
import { RestoreButton } from './RestoreButton';

interface IntroductionStepProps {
  panelIndex: number;
  onChangePanel: (panelIndex: number) => void;
  onFinish: () => void;
}

export function IntroductionStep({
  panelIndex,
  onChangePanel,
  onFinish,
}: IntroductionStepProps): ReactElement {
  const isLastPanel = panelIndex === PANELS.length - 1;
  return (
    <>
      <HeaderBar>
        <BrandMark size={26} />
        <Text variant="heading" flex={1}>
          Vitrine
        </Text>
        <Button label="Skip" variant="plain" isCompact onPress={onFinish} />
      </HeaderBar>
      <PanelPager panelIndex={panelIndex} onChangePanel={onChangePanel} />
      <BottomBar>
        <XStack minHeight={MIN_TOUCH_TARGET} gap={16} alignItems="center">
          <PageIndicator panelIndex={panelIndex} />
          <View flex={1} alignItems="flex-end">
            {panelIndex === 0 && <RestoreButton />}
          </View>
        </XStack>
        <Button
          label="Continue"
          onPress={isLastPanel ? onFinish : () => onChangePanel(panelIndex + 1)}
        />
      </BottomBar>
    </>
  );
}

function PageIndicator({ panelIndex }: { panelIndex: number }): ReactElement {
  return (
    <XStack accessible role="img" aria-label={`Page ${panelIndex + 1} of ${PANELS.length}`} gap={6}>
      {PANELS.map(({ title }, index) => (
        <View
          key={title}
          width={index === panelIndex ? 22 : 7}
          height={7}
          borderRadius="$full"
          backgroundColor="$text"
          opacity={index === panelIndex ? 1 : 0.25}
        />
      ))}
    </XStack>
  );
}
