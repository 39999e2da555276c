import { openInViewer } from '../attachments/openAttachment';
import type { ServiceContext } from '../context';
import { requireRecord } from '../recordError';
import { buildFileName } from './fileNames';
import { listShareableAttachments, type ShareableAttachment } from './shareableAttachments';
import { writeZipArchive, type ZipEntry } from './zipArchive';
import { type OrderDetail, readWorkOrder } from '../orders/orderDetail';
import { getExportDirectory } from '../storage/exportDirectory';
import { downloadAttachment, downloadReport } from '../sync/downloads';

const PDF_MIME = 'application/pdf';
const ZIP_MIME = 'application/zip';

export interface ShareReportInput {
  workOrderId: string;
  attachmentIds: readonly string[];
}

function getExportFileName({ order, vehicle }: OrderDetail, mime: string): string {
  return buildFileName(['FirstFix', order.number, vehicle.plate], mime);
}

async function requireWorkOrder(
  context: ServiceContext,
  workOrderId: string,
): Promise<OrderDetail> {
  return requireRecord(await readWorkOrder(context, workOrderId), `Work order ${workOrderId}`);
}

/** The receiving app shows the file's name, so it gets a copy named after the order. */
async function exportPdf(context: ServiceContext, detail: OrderDetail): Promise<string> {
  const { files } = context.platform;
  const sourcePath = await downloadReport(context, detail.order.id);
  const path = `${getExportDirectory(context)}/${getExportFileName(detail, PDF_MIME)}`;
  await files.writeFile(path, await files.readBytes(sourcePath));
  return path;
}

async function exportZip(
  context: ServiceContext,
  detail: OrderDetail,
  attachments: ShareableAttachment[],
): Promise<string> {
  const reportPath = await downloadReport(context, detail.order.id);
  const entries: ZipEntry[] = [
    { name: getExportFileName(detail, PDF_MIME), sourcePath: reportPath },
  ];
  for (const [index, { id, label, fileName, mime }] of attachments.entries()) {
    // The prefix keeps names unique, since several photos can answer one input.
    const prefix = String(index + 1).padStart(2, '0');
    const name = buildFileName([prefix, label ?? fileName.replace(/\.\w+$/, '')], mime);
    entries.push({ name, sourcePath: await downloadAttachment(context, id) });
  }
  const path = `${getExportDirectory(context)}/${getExportFileName(detail, ZIP_MIME)}`;
  await writeZipArchive(context.platform.files, path, entries);
  return path;
}

export async function openReport(context: ServiceContext, workOrderId: string): Promise<void> {
  const path = await exportPdf(context, await requireWorkOrder(context, workOrderId));
  await openInViewer(context, path, PDF_MIME);
}

/** The share sheet takes one file, so a report with attachments is shared as a ZIP archive. */
export async function shareReport(
  context: ServiceContext,
  { workOrderId, attachmentIds }: ShareReportInput,
): Promise<void> {
  const { sharing } = context.platform;
  const detail = await requireWorkOrder(context, workOrderId);
  const attachments = listShareableAttachments(detail).filter(({ id }) =>
    attachmentIds.includes(id),
  );
  if (attachments.length === 0) await sharing.shareFile(await exportPdf(context, detail), PDF_MIME);
  else await sharing.shareFile(await exportZip(context, detail, attachments), ZIP_MIME);
}
