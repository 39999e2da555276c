import type { PendingGroup } from '@/database/queries/pendingGroups';
import type { PendingItem } from '@/database/queries/syncState';
import type { Attachment } from '@/database/schema/evidence';
import { SYNC_ERROR_ATTEMPT_COUNT } from '@/domain/backoff';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';

export type PendingFile = PendingItem & { attachment: Attachment };

export function getPendingFiles({ items }: PendingGroup): PendingFile[] {
  return items.filter((item): item is PendingFile => item.attachment !== null);
}

export function hasSyncError({ items }: PendingGroup): boolean {
  return items.some(
    (item) => item.state === 'rejected' || item.attempts >= SYNC_ERROR_ATTEMPT_COUNT,
  );
}

/** For example "4 steps · 1 note · Completion". Empty when only files are left. */
export function describeChanges({ items, commandCount }: PendingGroup): string {
  // `describeFiles` already counts the attachments that have a file to upload.
  const hasFiles = items.some((item) => item.entity === 'file');
  const entities = items
    .map((item) => item.entity)
    .filter((entity) => entity !== 'file')
    .filter((entity) => entity !== 'attachment' || !hasFiles);
  const labels = [...new Set(entities)].map((entity) => {
    const count = entities.filter((other) => other === entity).length;
    return i18n.t(`sync.entities.${entity}`, { count });
  });
  return joinDetails(
    ...labels,
    commandCount > 0 && i18n.t('sync.entities.command', { count: commandCount }),
  );
}

export function describeFiles(files: readonly PendingFile[]): string {
  const hasOnlyPhotos = files.every((file) => file.attachment.kind === 'photo');
  return i18n.t(hasOnlyPhotos ? 'sync.queue.photoCount' : 'sync.queue.fileCount', {
    count: files.length,
  });
}
