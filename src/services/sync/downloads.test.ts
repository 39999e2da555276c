import { createHash } from 'node:crypto';

import { buildStep } from '@/testing/builders';
import { createSyncFixture } from '@/testing/createSyncFixture';
import { insertAttachment, insertOrder, insertTemplate } from '@/testing/insertRecords';

import { downloadAttachment, downloadGuideImage, downloadReport } from './downloads';

const CONTENT = 'file content';
const PDF = '%PDF-1.4\n1 0 obj\nendobj\n%%EOF\n';
const SHA256 = createHash('sha256').update(CONTENT).digest('hex');
const DOCUMENT = { kind: 'document', remoteKey: 'manual.pdf', sha256: SHA256 };

function serveContent() {
  return new Response(CONTENT);
}

test('a guide image is available offline after a sync', async () => {
  const { server, context } = await createSyncFixture();
  const imageUrl = `/guide-images/${SHA256}.svg`;
  server.handlers[imageUrl] = serveContent;
  await insertTemplate(context, { steps: [buildStep({ imageUrls: [imageUrl] })] });
  await context.sync.syncNow();
  context.platform.fake.setOnline(false);

  const path = await downloadGuideImage(context, imageUrl);

  expect(await context.platform.files.readText(path)).toBe(CONTENT);
});

test("an unfinished order's document is available offline after a sync", async () => {
  const { server, context, order } = await createSyncFixture();
  server.handlers['/media/manual.pdf'] = serveContent;
  const { id } = await insertAttachment(context, order, DOCUMENT);
  await context.sync.syncNow();
  context.platform.fake.setOnline(false);

  const path = await downloadAttachment(context, id);

  expect(await context.platform.files.readText(path)).toBe(CONTENT);
});

test("a synced order's document is not prefetched", async () => {
  const { server, context, order } = await createSyncFixture();
  const syncedOrder = await insertOrder(context, { syncedAt: order.createdAt });
  await insertAttachment(context, syncedOrder, DOCUMENT);

  await context.sync.syncNow();

  expect(server.listInputs('/media/manual.pdf')).toEqual([]);
});

test("discards a captive portal's page", async () => {
  const { server, context, order } = await createSyncFixture();
  server.handlers['/media/manual.pdf'] = () => new Response('<html>Log in to the Wi-Fi</html>');
  const { id } = await insertAttachment(context, order, DOCUMENT);

  await expect(downloadAttachment(context, id)).rejects.toMatchObject({ code: 'download_failed' });
  expect(context.platform.fake.storedFiles.size).toBe(0);
});

test('a download refreshes an expired access token', async () => {
  const { server, context, order } = await createSyncFixture();
  server.handlers['/media/manual.pdf'] = jest
    .fn(serveContent)
    .mockReturnValueOnce(new Response(null, { status: 401 }));
  const { id } = await insertAttachment(context, order, DOCUMENT);

  await downloadAttachment(context, id);

  expect(server.listInputs('/auth/refresh')).toHaveLength(1);
});

test('requests a report that has not been pulled from its own endpoint', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  server.handlers[`/orders/${workOrderId}/report`] = () => new Response(PDF);

  const path = await downloadReport(context, workOrderId);

  expect(await context.platform.files.readText(path)).toBe(PDF);
});

test.each([
  ["a captive portal's page", '<html>Log in to the Wi-Fi</html>'],
  ['a truncated file', PDF.slice(0, 12)],
])('discards %s from the report endpoint', async (_description, body) => {
  const { server, context, workOrderId } = await createSyncFixture();
  server.handlers[`/orders/${workOrderId}/report`] = () => new Response(body);

  const download = downloadReport(context, workOrderId);

  await expect(download).rejects.toMatchObject({ code: 'download_failed' });
  expect(context.platform.fake.storedFiles.size).toBe(0);
});
