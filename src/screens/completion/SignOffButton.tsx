import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { Text } from '@/components/Text';
import {
  IGNITION_READING_LIMITS,
  type IgnitionReadingName,
  parseIgnitionVolts,
} from '@/domain/signOff';
import type { CompletionLocation } from '@/hooks/useCompletionLocation';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { i18n } from '@/i18n';
import { saveCustomerContact } from '@/services/completion/draft';
import type { CustomerContact } from '@/services/completion/evidence';
import { needsIgnitionReading, signOffOrder } from '@/services/completion/signOff';
import type { OrderDetail } from '@/services/orders/orderDetail';

const READING_NAMES = ['keyOffVolts', 'keyOnVolts'] as const;

type ReadingTexts = Record<IgnitionReadingName, string>;

function buildVoltsSchema(name: IgnitionReadingName): z.ZodString {
  return z.string().refine((text) => parseIgnitionVolts(name, text) !== null, {
    error: () => i18n.t('interventions.signOff.invalidReading', IGNITION_READING_LIMITS[name]),
  });
}

const readingSchema = z.object({
  keyOffVolts: buildVoltsSchema('keyOffVolts'),
  keyOnVolts: buildVoltsSchema('keyOnVolts'),
});

interface SignOffButtonProps {
  detail: OrderDetail;
  getContact: () => CustomerContact;
  location: CompletionLocation;
  isDisabled: boolean;
  onDisabledPress: () => void;
}

export function SignOffButton({
  detail,
  getContact,
  location,
  ...buttonProps
}: SignOffButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isTechnician = useIsTechnician();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const workOrderId = detail.order.id;
  const needsReading = needsIgnitionReading(detail);
  const { control, handleSubmit } = useForm<ReadingTexts>({
    defaultValues: { keyOffVolts: '', keyOnVolts: '' },
    resolver: needsReading ? zodResolver(readingSchema) : undefined,
  });
  const signing = useServiceMutation(async (context, texts: ReadingTexts) => {
    const keyOffVolts = parseIgnitionVolts('keyOffVolts', texts.keyOffVolts);
    const keyOnVolts = parseIgnitionVolts('keyOnVolts', texts.keyOnVolts);
    await saveCustomerContact(context, { ...getContact(), workOrderId });
    await signOffOrder(context, {
      workOrderId,
      position: await location.resolvePosition(),
      ignitionReading:
        keyOffVolts === null || keyOnVolts === null ? null : { keyOffVolts, keyOnVolts },
    });
    setIsSheetVisible(false);
  });
  if (!isTechnician) return null;

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        icon="clock"
        label={t('interventions.signOff.title')}
        onPress={() => setIsSheetVisible(true)}
        {...buttonProps}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        icon="clock"
        title={t('interventions.signOff.title')}
        message={t('interventions.signOff.message')}
        onClose={() => setIsSheetVisible(false)}
      >
        {needsReading && <Text variant="bodyStrong">{t('interventions.signOff.measure')}</Text>}
        {needsReading &&
          READING_NAMES.map((name) => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              variant="inset"
              label={t(`interventions.signOff.${name}`)}
              unit="V"
              inputMode="decimal"
            />
          ))}
        {detail.template.inputTests.some((input) => input !== 'ignition') && (
          <Banner tone="accent" message={t('interventions.signOff.otherInputs')} />
        )}
        <ErrorBanner error={signing.error} />
        <Button
          label={t('interventions.signOff.submit')}
          isLoading={signing.isPending}
          onPress={() => void handleSubmit((texts) => signing.mutate(texts))()}
        />
      </BottomSheet>
    </>
  );
}
