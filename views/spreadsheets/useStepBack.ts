// Turns leaving the screen into going back one step within it.

import { usePreventRemove } from '@react-navigation/native';

import { useAppNavigation } from '../../hooks/useAppNavigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, Back, Close and Android's back button call `onBack` instead of leaving. */
export function useStepBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useAppNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
