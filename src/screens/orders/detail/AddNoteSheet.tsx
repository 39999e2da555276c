import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DiscardGuard } from '@/components/DiscardGuard';
import { TextField } from '@/components/TextField';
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
  const [text, setText] = useState('');

  function closeSheet(): void {
    if (addition.isError) addition.reset();
    onClose();
  }

  function resetSheet(): void {
    setText('');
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
        onConfirm={() => addition.mutate({ workOrderId, text }, { onSuccess: resetSheet })}
      >
        <TextField
          label={t('orders.notes.kind.free')}
          hint={t('orders.notes.hint')}
          variant="inset"
          value={text}
          onChangeText={setText}
          multiline
          autoFocus
        />
      </ConfirmSheet>
      <DiscardGuard hasChanges={text.trim() !== ''} />
    </>
  );
}
