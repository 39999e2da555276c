import { and, eq } from 'drizzle-orm';
import { strFromU8 } from 'fflate';

import { ApiError } from '@/api/errors';
import { downloadMedia } from '@/api/media';
import { attachments } from '@/database/schema/evidence';

import { getAttachmentPath } from '../attachments/attachmentPath';
import type { SyncContext } from '../context';
import { getExportDirectory } from '../storage/exportDirectory';

// Each download resolves to a `FileStore` path, without a request if the file is there.

const PDF_MARKER_RANGE_BYTES = 16;

interface Download {
  urlPath: string;
  path: string;
  sha256: string;
}

export function getMediaUrlPath(remoteKey: string): string {
  return `/media/${remoteKey}`;
}

/** The digest exposes a truncated file, and a captive portal's page served with status 200. */
async function downloadVerifiedFile(
  { api, platform: { files } }: SyncContext,
  { urlPath, path, sha256 }: Download,
): Promise<string> {
  if ((await files.hasFile(path)) && (await files.computeSha256(path)) === sha256) return path;

  await downloadMedia(api, files, { urlPath, path });
  if ((await files.computeSha256(path)) === sha256) return path;
  await files.deleteFile(path);
  throw new ApiError('download_failed', `The body of ${urlPath} does not have sha256 ${sha256}`);
}

/** The last segment of `imageUrl` is the image's SHA-256 with its extension. */
export function downloadGuideImage(context: SyncContext, imageUrl: string): Promise<string> {
  const fileName = imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
  return downloadVerifiedFile(context, {
    urlPath: imageUrl,
    path: `${context.mediaDirectory}/guides/${fileName}`,
    sha256: fileName.slice(0, fileName.indexOf('.')),
  });
}

export async function downloadAttachment(
  context: SyncContext,
  attachmentId: string,
): Promise<string> {
  const { database, platform } = context;
  const isAttachment = eq(attachments.id, attachmentId);
  const attachment = await database.reader.select().from(attachments).where(isAttachment).get();
  if (attachment?.localUri && (await platform.files.hasFile(attachment.localUri)))
    return attachment.localUri;
  if (!attachment?.remoteKey) {
    throw new ApiError('file_missing', `Attachment ${attachmentId} has no file and no remoteKey`);
  }

  const localUri = await downloadVerifiedFile(context, {
    urlPath: getMediaUrlPath(attachment.remoteKey),
    path: getAttachmentPath(context, attachment),
    sha256: attachment.sha256,
  });
  await database.runTransaction((transaction) =>
    transaction.update(attachments).set({ localUri }).where(isAttachment),
  );
  return localUri;
}

function isCompletePdf(bytes: Uint8Array): boolean {
  const header = strFromU8(bytes.subarray(0, PDF_MARKER_RANGE_BYTES), true);
  const trailer = strFromU8(bytes.subarray(-PDF_MARKER_RANGE_BYTES), true);
  return header.startsWith('%PDF-') && trailer.includes('%%EOF');
}

export async function downloadReport(context: SyncContext, workOrderId: string): Promise<string> {
  const { api, database, platform } = context;
  const report = await database.reader
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.workOrderId, workOrderId), eq(attachments.kind, 'report')))
    .get();
  if (report) return downloadAttachment(context, report.id);

  // This request renders the report if the server's background task was lost.
  const path = `${getExportDirectory(context)}/${workOrderId}.pdf`;
  const urlPath = `/orders/${workOrderId}/report`;
  await downloadMedia(api, platform.files, { urlPath, path });
  // Without the report's row, the phone has no digest to compare.
  if (isCompletePdf(await platform.files.readBytes(path))) return path;
  await platform.files.deleteFile(path);
  throw new ApiError('download_failed', `The body of ${urlPath} is not a complete PDF`);
}
