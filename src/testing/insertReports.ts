import { createHash, randomUUID } from 'node:crypto';

import { insertAttachment, insertOrder } from './insertRecords';

const COMPLETED_AT = '2026-03-02T08:30:00.000Z';

export const REPORT_CONTENT = '%PDF-report';

/** Answers `GET /media/<content>` with `content`, which is the remoteKey that `insertFile` sets. */
export async function serveMedia(input) {
  const url = typeof input === 'string' ? input : input.url;
  const [, remoteKey] = url.split('/media/');
  if (!remoteKey) throw new TypeError('Network request failed');
  return new Response(decodeURIComponent(remoteKey));
}

/** An uploaded attachment. With `isLocal`, its file is on the phone as well. */
export async function insertFile(
  context,
  order,
  { content = 'jpeg', isLocal = false, ...overrides } = {},
) {
  const localUri = isLocal ? `${context.mediaDirectory}/attachments/${randomUUID()}` : null;
  if (localUri) await context.platform.files.writeFile(localUri, content);
  return insertAttachment(context, order, {
    localUri,
    remoteKey: encodeURIComponent(content),
    sha256: createHash('sha256').update(content).digest('hex'),
    sizeBytes: content.length,
    ...overrides,
  });
}

export function insertCompletedOrder(context, overrides = {}) {
  return insertOrder(context, { progress: 'completed', completedAt: COMPLETED_AT, ...overrides });
}

/** Its report is on the server only. */
export async function insertSyncedOrder(context, overrides = {}) {
  const order = await insertCompletedOrder(context, { syncedAt: COMPLETED_AT, ...overrides });
  const report = { kind: 'report', fileName: 'report.pdf', mime: 'application/pdf' };
  await insertFile(context, order, { ...report, content: REPORT_CONTENT });
  return order;
}
