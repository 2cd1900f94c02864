// Offers Vitrine Plus, and closes itself once Plus is active.

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { View } from 'tamagui';

import { Button } from '../../components/Button';
import { CloseButton, Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { type ScreenProps, useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPlusActive } from '../../hooks/usePlus';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { BenefitList } from './BenefitList';
import { CheckoutBar } from './CheckoutBar';
import { PaywallHero } from './PaywallHero';
import { PlanList } from './PlanList';
import { useCheckout } from './useCheckout';

/** Below this height, the benefits would push the prices out of view, so the plans come first. */
const COMPACT_WINDOW_HEIGHT = 740;

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const checkout = useCheckout();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  useCloseWhenPlusIsActive();

  return (
    <Screen background="accentSoft">
      <Header
        leading={<CloseButton />}
        trailing={
          <Button
            label="Restore"
            variant="plain"
            isCompact
            isBusy={checkout.isRestoring}
            isDisabled={checkout.isPurchasing}
            onPress={checkout.restorePurchase}
          />
        }
      />
      <View flex={1} backgroundColor="$background">
        <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }} tabIndex={0}>
          <PaywallHero reason={route.params.reason} hasMark={!isCompact} />
          <View flexGrow={1} paddingHorizontal="$screen" paddingTop={16} paddingBottom={4} gap={16}>
            {!isCompact && <BenefitList />}
            <PlanList checkout={checkout} />
            {isCompact && <BenefitList />}
            <Text variant="caption" isSecondary textAlign="center">
              {'Vitrine works without a subscription.\nYour records stay yours either way.'}
            </Text>
          </View>
        </ScrollView>
        <CheckoutBar checkout={checkout} />
      </View>
    </Screen>
  );
}

/** Plus can also arrive through a late approval or a refresh, with no request from this screen. */
function useCloseWhenPlusIsActive(): void {
  const { system } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isPlusActive = useIsPlusActive();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isPlusActive || !isFocused) return;
    system.playHaptic();
    showToast({ message: 'Vitrine Plus is active' });
    navigation.goBack();
  }, [isFocused, isPlusActive, navigation, showToast, system]);
}
