import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorBanner } from './ErrorBanner';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: Error | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error = null,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      icon="triangle-exclamation"
      tone={isDestructive ? 'danger' : 'accent'}
      {...sheetProps}
    >
      {children}
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button
          flex={1}
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={sheetProps.onClose}
        />
        <Button
          flex={1}
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
