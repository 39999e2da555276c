import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessoryRow } from '@/components/AccessoryRow';
import { CaptureButton } from '@/components/CaptureButton';
import { Field } from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { SignaturePreview } from './SignaturePreview';
import { UnsignedReasonSheet } from './UnsignedReasonSheet';

interface SignatureFieldProps {
  detail: OrderDetail;
  isHighlighted: boolean;
}

export function SignatureField({ detail, isHighlighted }: SignatureFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTechnician = useIsTechnician();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { signature, draft } = detail;
  const workOrderId = detail.order.id;
  const reason = draft?.unsignedReason ?? null;
  const isEmpty = signature === null && reason === null;

  function openSignaturePad(): void {
    navigation.navigate('Signature', { workOrderId });
  }

  function openSheet(): void {
    setIsSheetVisible(true);
  }

  const actionLabel = t(
    signature ? 'completion.signature.signAgain' : 'completion.signature.signInstead',
  );
  return (
    <Column gap="sm">
      <Field
        label={t('completion.signature.label')}
        action={isEmpty ? undefined : { label: actionLabel, onPress: openSignaturePad }}
        error={isHighlighted ? t('completion.signature.missing') : undefined}
      >
        {isEmpty && (
          <CaptureButton
            icon="signature"
            label={t('completion.signature.sign')}
            isInvalid={isHighlighted}
            onPress={openSignaturePad}
          />
        )}
        {signature && <SignaturePreview attachmentId={signature.id} />}
        {reason !== null && (
          <ListCard>
            <ListRow
              icon="user-slash"
              title={t('completion.unsigned.recorded')}
              subtitle={reason}
              onPress={openSheet}
            />
          </ListCard>
        )}
      </Field>
      {reason === null && (
        <Row>
          <AccessoryRow
            accessory={
              isTechnician && (
                <TextButton label={t('completion.unsigned.title')} onPress={openSheet} />
              )
            }
          >
            <Text variant="caption" color="muted">
              {t('completion.signature.statement')}
            </Text>
          </AccessoryRow>
        </Row>
      )}
      <UnsignedReasonSheet
        detail={detail}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}
