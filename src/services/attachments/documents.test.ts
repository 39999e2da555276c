import { libraryDocuments } from '@/database/schema/library';
import { MAX_DOCUMENT_BYTES } from '@/domain/documents';
import { buildLibraryDocument } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertOrder, insertRow, listOutboxItems } from '@/testing/insertRecords';

import { attachLibraryDocument, attachPickedDocument } from './documents';
import { readWorkOrder } from '../orders/orderDetail';

let context;
let workOrderId;
beforeEach(async () => {
  context = await createTestContext();
  workOrderId = (await insertOrder(context)).id;
});

function pickDocument(overrides = {}) {
  const { fake } = context.platform;
  fake.pickedDocument = {
    ...fake.createTemporaryFile('Permit.pdf', 'application/pdf', '%PDF'),
    ...overrides,
  };
  return attachPickedDocument(context, { workOrderId });
}

test('attaches a picked PDF for upload', async () => {
  await pickDocument();

  const { documents } = await readWorkOrder(context, workOrderId);
  expect(documents).toMatchObject([{ fileName: 'Permit.pdf', uploadState: 'pending' }]);
});

test.each([
  [{ mime: 'application/zip' }, 'document_type'],
  [{ sizeBytes: MAX_DOCUMENT_BYTES + 1 }, 'document_size'],
])('refuses a file with %j', async (overrides, code) => {
  await expect(pickDocument(overrides)).rejects.toMatchObject({ code });
});

test('enqueues a library document once, without an upload', async () => {
  const libraryDocumentId = (await insertRow(context, libraryDocuments, buildLibraryDocument())).id;

  await attachLibraryDocument(context, { workOrderId, libraryDocumentId });
  await attachLibraryDocument(context, { workOrderId, libraryDocumentId });

  expect(await listOutboxItems(context)).toMatchObject([
    { entity: 'attachment', payload: { kind: 'manual', libraryDocumentId } },
  ]);
});
