import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormTextField } from '@/components/FormTextField';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { addNote } from '@/services/orders/notes';

interface AddNoteSheetProps {
  workOrderId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Keeps an unsaved note while it is closed. */
export function AddNoteSheet({ workOrderId, isVisible, onClose }: AddNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const addition = useServiceMutation(addNote);
  const { control, getValues, reset } = useForm({ defaultValues: { text: '' } });
  const hasText = useWatch({ control, name: 'text', compute: (text) => text.trim() !== '' });

  function closeSheet(): void {
    if (addition.isError) addition.reset();
    onClose();
  }

  function resetSheet(): void {
    reset();
    onClose();
  }

  return (
    <>
      <ConfirmSheet
        isVisible={isVisible}
        icon="note-sticky"
        title={t('orders.notes.add')}
        confirmLabel={t('common.save')}
        isLoading={addition.isPending}
        error={addition.error}
        onClose={closeSheet}
        onConfirm={() =>
          addition.mutate({ workOrderId, ...getValues() }, { onSuccess: resetSheet })
        }
      >
        <FormTextField
          control={control}
          name="text"
          label={t('orders.notes.kind.free')}
          hint={t('orders.notes.hint')}
          variant="inset"
          multiline
          autoFocus
        />
      </ConfirmSheet>
      <DiscardGuard hasChanges={hasText} />
    </>
  );
}
