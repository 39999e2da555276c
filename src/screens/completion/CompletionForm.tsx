import { type ReactElement, startTransition, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { type CompletionBlocker, getCompletionBlockers } from '@/domain/completion';
import { isDeferrableBlocker } from '@/domain/signOff';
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
import { FailedVisitButton } from './FailedVisitButton';
import { PendingCommands } from './PendingCommands';
import { SignatureField } from './SignatureField';
import { SignOffButton } from './SignOffButton';
import { useConfirmationRedirect } from './useConfirmationRedirect';
import { CompletionSummary } from '../orders/detail/CompletionSummary';

const VALIDITY_REFRESH_INTERVAL_MS = 5_000;

/** A sign-off is blocked only by what must be done on site. */
type BlockerScope = 'all' | 'onSite';

function isWorkBlocker({ code }: CompletionBlocker): boolean {
  return code !== 'contact_name_missing' && code !== 'signature_missing';
}

export function CompletionForm({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const location = useCompletionLocation();
  const phoneTime = useCurrentTime(VALIDITY_REFRESH_INTERVAL_MS);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  // `contact` follows the fields in a background render, so a save takes `latestContact`.
  const [contact, setContact] = useState(getCustomerContact(detail));
  const latestContact = useRef(contact);
  const [highlightScope, setHighlightScope] = useState<BlockerScope | null>(null);
  useConfirmationRedirect(detail.order);

  const { id: workOrderId, signOff } = detail.order;
  const contactSave = useAutosave(saveCustomerContact);
  const completion = useServiceMutation(async (context) => {
    // Saved once more, in case the save of a keystroke failed.
    await saveCustomerContact(context, { ...latestContact.current, workOrderId });
    const position = signOff ? null : await location.resolvePosition();
    await completeOrder(context, { workOrderId, position });
    playHaptic('success');
  });

  const evidence = { ...buildCompletionEvidence(detail), ...contact };
  const blockers = getCompletionBlockers(evidence, getServerTimeMs(detail, phoneTime));
  const onSiteBlockers = blockers.filter((blocker) => !isDeferrableBlocker(blocker));
  const blockersByScope = { all: blockers, onSite: onSiteBlockers };
  const highlightedBlockers = highlightScope ? blockersByScope[highlightScope] : [];
  const highlightedCodes = highlightedBlockers.map(({ code }) => code);
  const pendingCommands = getPendingCommands(detail);

  function changeContact(nextContact: CustomerContact): void {
    latestContact.current = nextContact;
    startTransition(() => setContact(nextContact));
    contactSave.mutate({ ...nextContact, workOrderId });
  }

  function highlightBlockers(scope: BlockerScope): void {
    setHighlightScope(scope);
    playHaptic('error');
    Keyboard.dismiss();
    const hasCommandBlocker = scope === 'all' && pendingCommands.length > 0;
    if (blockersByScope[scope].some(isWorkBlocker) || hasCommandBlocker)
      scrollView.current?.scrollTo({ y: 0 });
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
      {!signOff && blockers.some(({ code }) => code.startsWith('diagnostics_')) && (
        <SignOffButton
          detail={detail}
          getContact={() => latestContact.current}
          location={location}
          isDisabled={onSiteBlockers.length > 0}
          onDisabledPress={() => highlightBlockers('onSite')}
        />
      )}
      <Button
        icon="check"
        label={t('completion.title')}
        isDisabled={blockers.length > 0 || pendingCommands.length > 0}
        isLoading={completion.isPending || completion.isSuccess}
        onDisabledPress={() => highlightBlockers('all')}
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
        isHighlighted={highlightedBlockers.some(isWorkBlocker)}
      />
      {signOff ? (
        <CompletionSummary order={detail.order} />
      ) : (
        <ContactFields
          initialContact={contact}
          isHighlighted={highlightedCodes.includes('contact_name_missing')}
          onChange={changeContact}
        />
      )}
      {(!signOff || blockers.some(({ code }) => code === 'signature_missing')) && (
        <SignatureField
          detail={detail}
          isHighlighted={highlightedCodes.includes('signature_missing')}
        />
      )}
      {blockers.some(isWorkBlocker) && <FailedVisitButton detail={detail} />}
    </Screen>
  );
}
