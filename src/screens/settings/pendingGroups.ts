import type { PendingItem } from '@/database/queries/syncState';
import type { Attachment } from '@/database/schema/evidence';
import { SYNC_ERROR_ATTEMPT_COUNT } from '@/domain/backoff';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';

export type PendingFile = PendingItem & { attachment: Attachment };

/** The unsent work of one order. Companies, vehicles and devices share a null `workOrderId`. */
export interface PendingGroup extends Pick<PendingItem, 'workOrderId' | 'orderNumber' | 'plate'> {
  items: PendingItem[];
}

export function groupPendingItems(items: readonly PendingItem[]): PendingGroup[] {
  const groups = new Map<string | null, PendingGroup>();
  for (const item of items) {
    const { workOrderId, orderNumber, plate } = item;
    const group = groups.get(workOrderId) ?? { workOrderId, orderNumber, plate, items: [] };
    group.items.push(item);
    groups.set(workOrderId, group);
  }
  return [...groups.values()];
}

export function getPendingFiles({ items }: PendingGroup): PendingFile[] {
  return items.filter((item): item is PendingFile => item.attachment !== null);
}

export function hasSyncError({ items }: PendingGroup): boolean {
  return items.some(
    (item) => item.state === 'rejected' || item.attempts >= SYNC_ERROR_ATTEMPT_COUNT,
  );
}

/** For example "4 steps · 1 note · Completion". Empty when only files are left. */
export function describeChanges({ items }: PendingGroup): string {
  const entities = items.map((item) => item.entity).filter((entity) => entity !== 'file');
  const labels = [...new Set(entities)].map((entity) => {
    const count = entities.filter((other) => other === entity).length;
    return i18n.t(`sync.entities.${entity}`, { count });
  });
  return joinDetails(...labels);
}

export function describeFiles(files: readonly PendingFile[]): string {
  const hasOnlyPhotos = files.every((file) => file.attachment.kind === 'photo');
  return i18n.t(hasOnlyPhotos ? 'sync.queue.photoCount' : 'sync.queue.fileCount', {
    count: files.length,
  });
}
