import { strFromU8, unzipSync } from 'fflate';

import { buildRequirement, buildStep } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertFile, insertSyncedOrder, REPORT_CONTENT, serveMedia } from '@/testing/insertReports';

import { openReport, shareReport } from './exportReport';

const PDF_NAME = 'FirstFix_WO-1042_AB-123-CD.pdf';
const PDF_PATH = `media/test/exports/${PDF_NAME}`;
const FUSE_PHOTO = { stepId: 'power', requirementId: 'fuses' };

let context;
let phone;
let order;

beforeEach(async () => {
  context = await createTestContext({ fetch: serveMedia });
  phone = context.platform.fake;
  const requirements = [buildRequirement({ id: 'fuses', type: 'photo', label: 'Fused joints' })];
  order = await insertSyncedOrder(context, {
    template: { steps: [buildStep({ id: 'power', requirements })] },
  });
});

function shareAttachments(...attachments) {
  return shareReport(context, {
    workOrderId: order.id,
    attachmentIds: attachments.map(({ id }) => id),
  });
}

function readSharedArchive() {
  const entries = Object.entries(unzipSync(phone.storedFiles.get(phone.sharedPaths.at(-1))));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

describe('openReport', () => {
  test('opens the PDF under the order number and plate', async () => {
    await openReport(context, order.id);

    expect(phone.openedPaths).toEqual([PDF_PATH]);
    expect(await context.platform.files.readText(PDF_PATH)).toBe(REPORT_CONTENT);
  });

  test('opens a downloaded report offline', async () => {
    await openReport(context, order.id);
    phone.setOnline(false);

    await openReport(context, order.id);

    expect(phone.openedPaths).toEqual([PDF_PATH, PDF_PATH]);
  });

  test('rejects offline when the report is not downloaded', async () => {
    phone.setOnline(false);

    await expect(openReport(context, order.id)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('rejects with viewer_unavailable when no app displays a PDF', async () => {
    jest.spyOn(context.platform.sharing, 'openFile').mockRejectedValue(new Error('No activity'));

    await expect(openReport(context, order.id)).rejects.toMatchObject({
      code: 'viewer_unavailable',
    });
  });
});

describe('shareReport', () => {
  test('shares the PDF itself when no attachment is selected', async () => {
    await shareAttachments();

    expect(phone.sharedPaths).toEqual([PDF_PATH]);
  });

  test('archives the report with only the selected attachments', async () => {
    const photo = await insertFile(context, order, { ...FUSE_PHOTO, content: 'selected' });
    await insertFile(context, order, { content: 'unselected' });

    await shareAttachments(photo);

    expect(readSharedArchive()).toEqual({
      [PDF_NAME]: REPORT_CONTENT,
      '01_Fused-joints.jpeg': 'selected',
    });
  });

  test('gives attachments with the same name distinct entries', async () => {
    const document = { kind: 'document', fileName: 'Schéma.pdf', mime: 'application/pdf' };
    const first = await insertFile(context, order, document);
    const second = await insertFile(context, order, document);

    await shareAttachments(first, second);

    expect(Object.keys(readSharedArchive())).toEqual([PDF_NAME, '01_Schéma.pdf', '02_Schéma.pdf']);
  });

  test('leaves no bytes of an earlier selection in the archive', async () => {
    await shareAttachments(await insertFile(context, order, { content: 'earlier selection' }));

    await shareAttachments(await insertFile(context, order));

    expect(await context.platform.files.readText(phone.sharedPaths[1])).not.toContain(
      'earlier selection',
    );
  });

  test('never shares the signature image', async () => {
    await shareAttachments(await insertFile(context, order, { kind: 'signature' }));

    expect(phone.sharedPaths).toEqual([PDF_PATH]);
  });

  test('shares nothing when an attachment cannot be downloaded', async () => {
    const photo = await insertFile(context, order);
    await openReport(context, order.id);
    phone.setOnline(false);

    await expect(shareAttachments(photo)).rejects.toMatchObject({ code: 'unreachable' });
    expect(phone.sharedPaths).toEqual([]);
  });
});
