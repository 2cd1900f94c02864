// The store's plans as a choice, or the reason that they are absent.

import type { ReactElement } from 'react';
import { ActivityIndicator, View as NativeView } from 'react-native';
import { styled, View, XStack } from 'tamagui';

import { Card } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../hooks/useColors';
import type { Plan } from '../../services/billing';
import type { Checkout } from './useCheckout';

/** As tall as two plans, so the layout stays still when they load. */
const PlaceholderCard = styled(Card, {
  minHeight: 136,
  padding: 16,
  gap: 8,
  alignItems: 'center',
  justifyContent: 'center',
});

export function PlanList({ checkout }: { checkout: Checkout }): ReactElement {
  const { plans, selectedPlan, isLoadingPlans, isPurchasing, selectPlan } = checkout;
  const colors = useColors();

  if (isLoadingPlans) {
    return (
      <PlaceholderCard>
        <ActivityIndicator color={colors.textSecondary} aria-hidden />
        <Text isSecondary>Loading plans…</Text>
      </PlaceholderCard>
    );
  }
  if (plans.length === 0) {
    return (
      <PlaceholderCard>
        <Icon name="cloud-offline-outline" size={28} color="textSecondary" />
        <Text isSecondary textAlign="center">
          Prices appear when the store answers.
        </Text>
      </PlaceholderCard>
    );
  }
  return (
    <NativeView role="radiogroup" aria-label="Plan" style={{ gap: 8 }}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          isDisabled={isPurchasing}
          onSelect={() => selectPlan(plan.id)}
        />
      ))}
    </NativeView>
  );
}

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function PlanOption({ plan, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={isDisabled} onPress={onSelect}>
      <XStack
        minHeight={64}
        paddingHorizontal={14}
        paddingVertical={8}
        gap={12}
        alignItems="center"
        borderRadius="$card"
        borderWidth={2}
        borderColor={isSelected ? '$text' : '$surface'}
        backgroundColor="$surface"
      >
        <SelectionMark isSelected={isSelected} />
        <Text variant="heading" flexGrow={1} flexShrink={1}>
          {plan.title}
        </Text>
        <View flexShrink={1}>
          <Text variant="heading" isTabular textAlign="right">
            {plan.price}
          </Text>
          <Text variant="caption" isSecondary textAlign="right">
            per {plan.period}
          </Text>
        </View>
      </XStack>
    </Touchable>
  );
}
