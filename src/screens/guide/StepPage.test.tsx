import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { readWorkOrder } from '@/services/orders/orderDetail';
import { saveStepResult } from '@/services/orders/steps';
import { buildRequirement, buildStep } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertOrder } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderGuide } from '@/testing/renderGuide';

jest.mock('@/components/Checkbox', () => ({
  Checkbox: jest.fn(jest.requireActual('@/components/Checkbox').Checkbox),
}));

const VOLTAGE = { id: 'voltage', type: 'number', min: 10, max: 30, required: false };
const STEPS = [
  buildStep({
    id: 'power',
    requirements: [
      buildRequirement({ ...VOLTAGE, label: 'Battery' }),
      buildRequirement({ id: 'check', label: 'Fuses fitted' }),
    ],
  }),
  buildStep({
    id: 'ignition',
    order: 2,
    title: 'Connect the ignition',
    requirements: [
      buildRequirement({ ...VOLTAGE, label: 'Key on' }),
      buildRequirement({ id: 'check', label: 'Wire secured' }),
    ],
  }),
];

let context;
let order;
beforeEach(async () => {
  context = await createTestContext();
  order = await insertOrder(context, { template: { steps: STEPS } });
});

function storeNextStepVoltage(voltage: string) {
  return saveStepResult(context, {
    workOrderId: order.id,
    stepId: 'ignition',
    values: { voltage },
  });
}

function getMountedText(text: string) {
  return screen.getByText(text, { includeHiddenElements: true });
}

async function renderSteps() {
  await renderGuide(context, order);
  await waitFor(() => getMountedText('Connect the ignition'));
}

test('mounts the next step hidden', async () => {
  await renderSteps();

  expect(getMountedText('Connect the ignition')).not.toBeVisible();
});

test('shows the mounted next step on Next', async () => {
  await renderSteps();
  const nextTitle = getMountedText('Connect the ignition');
  await userEvent.press(screen.getByRole('checkbox'));

  await pressButton('Next');

  await waitFor(() => expect(screen.getByText('Connect the ignition')).toBe(nextTitle));
});

test('keeps apart the values of two steps that share a requirement id', async () => {
  await storeNextStepVoltage('13.8');
  await renderSteps();
  await fillField('Battery (optional)', '12.6');
  await userEvent.press(screen.getByRole('checkbox'));

  await pressButton('Next');

  expect(await screen.findByLabelText('Key on (optional)')).toHaveDisplayValue('13.8');
});

test('does not announce an error of the hidden step', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await storeNextStepVoltage('99');

  await renderSteps();

  expect(announce).not.toHaveBeenCalled();
});

test('scrolls to the invalid input of the current step, not of the hidden one', async () => {
  await renderSteps();
  fireEvent(getMountedText('Fuses fitted'), 'layout', { nativeEvent: { layout: { y: 420 } } });
  fireEvent(getMountedText('Wire secured'), 'layout', { nativeEvent: { layout: { y: 0 } } });

  await pressButton('Next');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 420 });
});

test('does not render the other inputs for a keystroke or its save', async () => {
  await renderSteps();
  jest.mocked(Checkbox).mockClear();

  await fillField('Battery (optional)', '12.6');

  await waitFor(async () =>
    expect((await readWorkOrder(context, order.id)).stepResults).toHaveLength(1),
  );
  expect(Checkbox).not.toHaveBeenCalled();
});

test('downloads a picture again when its step is shown', async () => {
  const steps = [buildStep({ id: 'first' }), buildStep({ order: 2, imageUrls: ['/images/a.svg'] })];
  await renderGuide(context, await insertOrder(context, { template: { steps } }));
  await waitFor(() => getMountedText('This picture is not on your phone yet.'));
  const downloadFile = jest.spyOn(context.platform.files, 'downloadFile');

  await pressButton('Next');

  await waitFor(() => expect(downloadFile).toHaveBeenCalled());
});
