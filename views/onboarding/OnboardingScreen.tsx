// The first launch: the introduction, then the name of the first collection.

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/Screen';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { IntroductionStep } from './IntroductionStep';
import { NameStep } from './NameStep';
import { useFirstCollectionForm } from './useFirstCollectionForm';

export function OnboardingScreen(): ReactElement {
  const [panelIndex, setPanelIndex] = useState(0);
  const [isNaming, setIsNaming] = useState(false);
  // The form outlives the name step, so that going back keeps the typed name.
  const form = useFirstCollectionForm();
  const isFocused = useIsFocused();

  function goBack(): void {
    if (isNaming) setIsNaming(false);
    else setPanelIndex(panelIndex - 1);
  }

  useHardwareBack(isFocused && (isNaming || panelIndex > 0), goBack);

  return (
    <Screen background={isNaming ? 'background' : 'accentSubtle'}>
      {isNaming ? (
        <NameStep form={form} onBack={goBack} />
      ) : (
        <IntroductionStep
          panelIndex={panelIndex}
          onChangePanel={setPanelIndex}
          onFinish={() => setIsNaming(true)}
        />
      )}
    </Screen>
  );
}
