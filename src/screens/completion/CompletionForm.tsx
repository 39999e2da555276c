import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getCompletionBlockers } from '@/domain/completion';
import { useAutosave } from '@/hooks/useAutosave';
import { useCompletionLocation } from '@/hooks/useCompletionLocation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePlatform } from '@/hooks/usePlatform';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { joinDetails } from '@/i18n/format';
import { completeOrder } from '@/services/completion/completeOrder';
import { saveCustomerContact } from '@/services/completion/draft';
import {
  buildCompletionEvidence,
  type CustomerContact,
  getCustomerContact,
  getPendingCommands,
  getServerTimeMs,
} from '@/services/completion/evidence';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { Checklist } from './Checklist';
import { CompletionTotals } from './CompletionTotals';
import { ContactFields } from './ContactFields';
import { PendingCommands } from './PendingCommands';
import { SignatureField } from './SignatureField';

const VALIDITY_REFRESH_INTERVAL_MS = 5_000;

export function CompletionForm({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const location = useCompletionLocation();
  const phoneTime = useCurrentTime(VALIDITY_REFRESH_INTERVAL_MS);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const [contact, setContact] = useState(getCustomerContact(detail));
  const [isHighlighted, setIsHighlighted] = useState(false);

  const workOrderId = detail.order.id;
  const contactSave = useAutosave(saveCustomerContact);
  const completion = useServiceMutation(async (context) => {
    // Saved once more, in case the save of a keystroke failed.
    await saveCustomerContact(context, { ...contact, workOrderId });
    await completeOrder(context, { workOrderId, position: await location.resolvePosition() });
    playHaptic('success');
  });

  const evidence = { ...buildCompletionEvidence(detail), ...contact };
  const blockers = getCompletionBlockers(evidence, getServerTimeMs(detail, phoneTime));
  const highlightedCodes = isHighlighted ? blockers.map(({ code }) => code) : [];
  const hasWorkBlocker = blockers.some(
    ({ code }) => code !== 'contact_name_missing' && code !== 'signature_missing',
  );
  const pendingCommands = getPendingCommands(detail);

  function changeContact(nextContact: CustomerContact): void {
    setContact(nextContact);
    contactSave.mutate({ ...nextContact, workOrderId });
  }

  function highlightBlockers(): void {
    setIsHighlighted(true);
    playHaptic('error');
    Keyboard.dismiss();
    if (hasWorkBlocker || pendingCommands.length > 0) scrollView.current?.scrollTo({ y: 0 });
    else scrollView.current?.scrollToEnd();
  }

  const header = (
    <ScreenHeader
      title={t('completion.title')}
      subtitle={joinDetails(detail.order.number, detail.vehicle.plate)}
    />
  );
  const footer = (
    <>
      <ErrorBanner error={completion.error ?? contactSave.error} />
      <Button
        icon="check"
        label={t('completion.title')}
        isDisabled={blockers.length > 0 || pendingCommands.length > 0}
        isLoading={completion.isPending || completion.isSuccess}
        onDisabledPress={highlightBlockers}
        onPress={() => completion.mutate()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollView}>
      <CompletionTotals detail={detail} />
      <PendingCommands workOrderId={workOrderId} commands={pendingCommands} />
      <Checklist
        detail={detail}
        blockers={blockers}
        phoneTime={phoneTime}
        location={location}
        isHighlighted={isHighlighted && hasWorkBlocker}
      />
      <ContactFields
        contact={contact}
        isHighlighted={highlightedCodes.includes('contact_name_missing')}
        onChange={changeContact}
      />
      <SignatureField
        detail={detail}
        isHighlighted={highlightedCodes.includes('signature_missing')}
      />
    </Screen>
  );
}
