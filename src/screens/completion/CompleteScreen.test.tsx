import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { saveSignature } from '@/services/completion/draft';
import { readWorkOrder } from '@/services/orders/orderDetail';
import { buildRequirement } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import {
  insertCommand,
  insertDiagnosticRun,
  insertLinkedDevice,
  insertOrder,
} from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { insertGuideOrder } from '@/testing/renderGuide';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function renderComplete(workOrderId) {
  await renderApp(context, { name: 'Complete', params: { workOrderId } });
  await screen.findByLabelText('Contact name');
}

function getCompleteButton() {
  return screen.getByRole('button', { name: 'Complete intervention' });
}

async function insertTestedDevice(overrides = {}) {
  const device = await insertLinkedDevice(context, await insertOrder(context), overrides);
  await insertDiagnosticRun(context, device, { ranAt: '2026-03-02T08:54:00Z' });
  return device;
}

test('links an unfinished step to the guide', async () => {
  const firstStep = { requirements: [buildRequirement()] };
  await renderComplete((await insertGuideOrder(context, firstStep, { currentStepId: 'trim' })).id);

  await pressButton(/1 step needs your input/);

  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
});

test('links a missing device to Add device', async () => {
  await renderComplete((await insertOrder(context)).id);

  await pressButton(/No device linked/);

  expect(await screen.findByRole('heading', { name: 'Add device' })).toBeOnTheScreen();
});

test('links old firmware to Configure', async () => {
  await renderComplete((await insertTestedDevice({ firmware: '03.25.14' })).workOrderId);

  await pressButton(/Firmware too old/);

  expect(await screen.findByRole('heading', { name: 'Configure' })).toBeOnTheScreen();
});

describe('without a signature', () => {
  beforeEach(async () => renderComplete((await insertTestedDevice()).workOrderId));

  test('highlights the signature on a tap of the disabled button', async () => {
    await pressButton('Complete intervention');

    expect(screen.getByText('Get a signature, or say why nobody can sign')).toBeOnTheScreen();
  });

  test('enables completion after the customer signs', async () => {
    await pressButton('Tap to sign');
    await fireEventAsync(await screen.findByTestId('signature-pad'), 'strokeEnd');
    await pressButton('Save signature');

    await waitFor(() => expect(getCompleteButton()).toBeEnabled());
  });

  test('enables completion with a reason why nobody signed', async () => {
    await pressButton('Nobody to sign');
    await fillField('Reason', 'Depot closed');
    await pressButton('Save reason');

    await waitFor(() => expect(getCompleteButton()).toBeEnabled());
  });
});

describe('with a signature', () => {
  let device;
  let workOrderId;
  beforeEach(async () => {
    device = await insertTestedDevice();
    workOrderId = device.workOrderId;
    await saveSignature(context, { workOrderId, image: context.platform.fake.createSignature() });
  });

  test('shows how long the diagnostics stay valid', async () => {
    await renderComplete(workOrderId);

    expect(screen.getByText('24 min left')).toBeOnTheScreen();
  });

  test('blocks completion after a failed run', async () => {
    await insertDiagnosticRun(context, device, { passed: false });

    await renderComplete(workOrderId);

    expect(getCompleteButton()).toBeDisabled();
  });

  test('enables completion once queued commands are cancelled', async () => {
    await insertCommand(context, device, { status: 'queued' });
    await renderComplete(workOrderId);

    await pressButton('Cancel queued commands');

    await waitFor(() => expect(getCompleteButton()).toBeEnabled());
  });

  test('stores the contact as it is typed', async () => {
    await renderComplete(workOrderId);

    await fillField('Contact name', 'Sam Ok');

    await waitFor(async () =>
      expect((await readWorkOrder(context, workOrderId)).draft.customerContactName).toBe('Sam Ok'),
    );
  });

  test('keeps the typed name when the phone is typed', async () => {
    await renderComplete(workOrderId);
    await fillField('Contact name', 'Sam Ok');

    await fillField('Phone (optional)', '0612');

    await waitFor(async () =>
      expect((await readWorkOrder(context, workOrderId)).draft).toMatchObject({
        customerContactName: 'Sam Ok',
        customerContactPhone: '0612',
      }),
    );
  });

  test('does not prompt for the location before a tap', async () => {
    context.platform.fake.locationPermission = 'undetermined';

    await renderComplete(workOrderId);

    await screen.findByText('Add your location');
    expect(context.platform.fake.locationPermission).toBe('undetermined');
  });

  test.each([
    ['granted', '45.76400, 4.83570'],
    ['undetermined', '45.76400, 4.83570'],
    ['denied', 'No location'],
  ])('completes with the location permission %s', async (permission, expectedText) => {
    context.platform.fake.locationPermission = permission;
    await renderComplete(workOrderId);

    await pressButton('Complete intervention');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
