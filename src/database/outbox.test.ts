import { deleteAttachment } from '@/services/attachments/attachmentStore';
import { saveStepResult } from '@/services/orders/steps';
import { addExtraPhoto, createSyncFixture } from '@/testing/createSyncFixture';
import { DEFAULT_HANDLERS, refusePushOf } from '@/testing/fakeServer';
import { listOutboxItems } from '@/testing/insertRecords';

function saveValues({ context, workOrderId }, values) {
  return saveStepResult(context, { workOrderId, stepId: 'power', values });
}

async function listItems({ context }, entity) {
  return (await listOutboxItems(context)).filter((item) => item.entity === entity);
}

test('unsent edits of one step coalesce and keep every requirement', async () => {
  const fixture = await createSyncFixture();

  await saveValues(fixture, { voltage: '1' });
  await saveValues(fixture, { fuse: true });
  await saveValues(fixture, { voltage: '12' });

  expect(await listItems(fixture, 'stepResult')).toMatchObject([
    { payload: { values: { voltage: '12', fuse: true } } },
  ]);
});

test('an edit does not alter an item that may have reached the server', async () => {
  const fixture = await createSyncFixture();
  fixture.server.handlers['/sync/push'] = () => Promise.reject(new TypeError('Response lost'));
  await saveValues(fixture, { voltage: '1' });
  await fixture.context.sync.syncNow();

  await saveValues(fixture, { voltage: '12' });

  const items = await listItems(fixture, 'stepResult');
  expect(items.map((item) => item.payload.values)).toEqual([{ voltage: '1' }, { voltage: '12' }]);
});

test('a correction supersedes a rejected item', async () => {
  const fixture = await createSyncFixture();
  fixture.server.handlers['/sync/push'] = refusePushOf('stepResult', 422, 'invalid_request');
  await saveValues(fixture, { voltage: 'invalid', fuse: true });
  await fixture.context.sync.syncNow();

  await saveValues(fixture, { voltage: '12' });

  expect(await listItems(fixture, 'stepResult')).toMatchObject([
    { state: 'pending', lastError: null, payload: { values: { voltage: '12', fuse: true } } },
  ]);
});

test('a correction made during the request supersedes the item that it rejects', async () => {
  const fixture = await createSyncFixture();
  const { handlers } = fixture.server;
  handlers['/sync/push'] = async (input) => {
    handlers['/sync/push'] = DEFAULT_HANDLERS['/sync/push'];
    await saveValues(fixture, { voltage: '12' });
    return refusePushOf('stepResult', 422, 'invalid_request')(input);
  };
  await saveValues(fixture, { voltage: 'invalid' });

  await fixture.context.sync.syncNow();

  expect(await listItems(fixture, 'stepResult')).toMatchObject([
    { state: 'acknowledged', payload: { values: { voltage: '12' } } },
  ]);
});

test('deleting an attachment drops its upload', async () => {
  const fixture = await createSyncFixture();
  const { context, workOrderId } = fixture;
  const attachmentId = await addExtraPhoto(context, workOrderId);

  await deleteAttachment(context, { workOrderId, attachmentId });

  expect(await listItems(fixture, 'file')).toEqual([]);
});
