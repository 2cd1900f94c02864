// The bottom of the Paywall: the last request's result, the main button and the renewal terms.

import type { ComponentProps, ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BottomBar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_TARGET } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LegalDocumentName } from './legalDocuments';
import type { Checkout, CheckoutNotice } from './useCheckout';
import { NOTHING_TO_RESTORE_MESSAGE, STORE_UNAVAILABLE_MESSAGE } from './useStoreRequests';

/** The bar does not scroll, so its small print must leave room for the plans. */
const MAX_FONT_SCALE = 1.4;

const NOTICES: Record<CheckoutNotice, ComponentProps<typeof Banner>> = {
  storeUnavailable: { title: STORE_UNAVAILABLE_MESSAGE, tint: 'red' },
  pendingApproval: {
    title: 'Waiting for approval',
    message: 'Plus starts as soon as the store confirms the payment. You can close this page.',
    icon: 'time-outline',
  },
  nothingToRestore: {
    title: NOTHING_TO_RESTORE_MESSAGE,
    message: 'Check that this phone uses the store account that bought Plus.',
  },
};

export function CheckoutBar({ checkout }: { checkout: Checkout }): ReactElement {
  const { selectedPlan } = checkout;
  const notice = checkout.notice && NOTICES[checkout.notice];
  // A red banner announces itself.
  useAnnouncement(notice?.tint === 'red' ? undefined : notice?.title);

  return (
    <BottomBar>
      {notice && <Banner {...notice} />}
      <CheckoutButton checkout={checkout} />
      <View marginBottom={-12}>
        <Text
          variant="caption"
          isSecondary
          textAlign="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {selectedPlan
            ? `Renews at ${selectedPlan.price} a ${selectedPlan.period} until you cancel.`
            : 'Plus renews automatically until you cancel.'}
        </Text>
        <XStack justifyContent="center" gap={20} marginTop={-8}>
          <LegalLink label="Terms" document="terms" />
          <LegalLink label="Privacy" document="privacy" />
        </XStack>
      </View>
    </BottomBar>
  );
}

function CheckoutButton({ checkout }: { checkout: Checkout }): ReactElement {
  const { selectedPlan, isLoadingPlans, isPurchasing, isRestoring } = checkout;
  if (!selectedPlan && !isLoadingPlans) {
    return <Button label="Retry" icon="refresh" onPress={checkout.reloadPlans} />;
  }
  return (
    <Button
      label="Subscribe"
      isBusy={isPurchasing}
      isDisabled={isLoadingPlans || isRestoring}
      onPress={() => selectedPlan && checkout.purchasePlan(selectedPlan.id)}
    />
  );
}

interface LegalLinkProps {
  label: string;
  document: LegalDocumentName;
}

function LegalLink({ label, document }: LegalLinkProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Legal', { document })}
      style={{ minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' }}
    >
      <Text
        variant="caption"
        isSecondary
        textAlign="center"
        textDecorationLine="underline"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
