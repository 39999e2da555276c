import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { OrderNote } from '@/database/schema/evidence';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { deleteNote } from '@/services/orders/notes';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { AddNoteSheet } from './AddNoteSheet';

function NoteRow({ note, isReadOnly }: { note: OrderNote; isReadOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const deletion = useServiceMutation(deleteNote);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isDeletable = note.kind === 'free' && !isReadOnly;
  return (
    <>
      <ListRow
        icon="note-sticky"
        tone="completed"
        title={note.text}
        titleVariant="body"
        subtitle={joinDetails(t(`orders.notes.kind.${note.kind}`), formatDateTime(note.createdAt))}
        trailing={
          isDeletable && (
            <IconButton
              isFlush
              icon="xmark"
              color="muted"
              accessibilityLabel={t('orders.notes.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t('orders.notes.deleteTitle')}
        message={note.text}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={() => deletion.mutate({ workOrderId: note.workOrderId, noteId: note.id })}
      />
    </>
  );
}

export function NotesSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { order, notes, isReadOnly } = detail;
  if (isReadOnly && notes.length === 0) return null;

  function openSheet(): void {
    setIsSheetVisible(true);
  }

  return (
    <>
      <SectionHeader
        title={t('orders.notes.title')}
        action={
          isReadOnly
            ? undefined
            : { icon: 'plus', label: t('orders.notes.add'), onPress: openSheet }
        }
      />
      <ListCard>
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} isReadOnly={isReadOnly} />
        ))}
        {notes.length === 0 && (
          <ListRow
            icon="note-sticky"
            tone="neutral"
            title={t('orders.notes.emptyTitle')}
            subtitle={t('orders.notes.hint')}
            onPress={openSheet}
          />
        )}
      </ListCard>
      <AddNoteSheet
        workOrderId={order.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
