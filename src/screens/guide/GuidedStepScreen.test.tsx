import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { readWorkOrder } from '@/services/orders/orderDetail';
import { buildRequirement } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertDiagnosticRun, insertLinkedDevice } from '@/testing/insertRecords';
import { pressButton } from '@/testing/interactions';
import { insertGuideOrder, renderGuide } from '@/testing/renderGuide';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test('stores the step that Next opens', async () => {
  const order = await insertGuideOrder(context);
  await renderGuide(context, order);

  await pressButton('Next');

  await waitFor(async () =>
    expect((await readWorkOrder(context, order.id)).order.currentStepId).toBe('trim'),
  );
});

test('opens at the stored step', async () => {
  await renderGuide(context, await insertGuideOrder(context, {}, { currentStepId: 'trim' }));

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
});

test('opens the step chosen in the overview', async () => {
  await renderGuide(context, await insertGuideOrder(context));

  await pressButton('All steps');
  await pressButton(/Refit the trim/);

  expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
});

test('leads from the last step to Complete', async () => {
  await renderGuide(context, await insertGuideOrder(context, {}, { currentStepId: 'trim' }));

  await pressButton('Finish');

  expect(await screen.findByRole('heading', { name: 'Complete intervention' })).toBeOnTheScreen();
});

test('hides technician-only steps from a self-installer', async () => {
  context.user.role = 'self_installer';

  await renderGuide(context, await insertGuideOrder(context, { selfInstallVisible: false }));

  expect(screen.getByText('Step 1 of 1')).toBeOnTheScreen();
});

test('requires a device on a link_device step', async () => {
  await renderGuide(context, await insertGuideOrder(context, { action: 'link_device' }));

  await pressButton('Next');

  expect(await screen.findByText('Add the tracker to continue')).toBeOnTheScreen();
});

test('shows the diagnostics result on a test_device step', async () => {
  const order = await insertGuideOrder(context, { action: 'test_device' });
  await insertDiagnosticRun(context, await insertLinkedDevice(context, order));

  await renderGuide(context, order);

  expect(screen.getByText('All checks passed')).toBeOnTheScreen();
});

test('explains a picture that cannot be downloaded', async () => {
  await renderGuide(context, await insertGuideOrder(context, { imageUrls: ['/images/a.svg'] }));

  expect(await screen.findByText('This picture is not on your phone yet.')).toBeOnTheScreen();
});

test('holds a wake lock', async () => {
  await renderGuide(context, await insertGuideOrder(context));

  expect(context.platform.fake.wakeLockCount).toBe(1);
});

test('disables the inputs of a completed order', async () => {
  const firstStep = { requirements: [buildRequirement({ type: 'check' })] };

  await renderGuide(context, await insertGuideOrder(context, firstStep, { progress: 'completed' }));

  expect(screen.getByRole('checkbox')).toBeDisabled();
});

test('does not carry an edit into the next step', async () => {
  const order = await insertGuideOrder(context, { requirements: [buildRequirement()] });
  await renderGuide(context, order);
  await userEvent.press(screen.getByRole('checkbox'));

  await pressButton('Next');
  await pressButton('Finish');

  await waitFor(async () =>
    expect((await readWorkOrder(context, order.id)).stepResults).toContainEqual(
      expect.objectContaining({ stepId: 'trim', values: {} }),
    ),
  );
});

test('returns to the unfinished step that Complete names', async () => {
  await renderGuide(
    context,
    await insertGuideOrder(context, { requirements: [buildRequirement()] }),
  );
  await pressButton('All steps');
  await pressButton(/Refit the trim/);
  await pressButton('Finish');

  await pressButton(/Connect the power/);

  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
});
