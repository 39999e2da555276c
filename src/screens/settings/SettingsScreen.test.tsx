import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDevice } from '@/services/devices/createDevice';
import { addNote } from '@/services/orders/notes';
import { saveLanguagePreference } from '@/store/preferencesStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildDevice } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import {
  insertCommand,
  insertLinkedDevice,
  insertOrder,
  listOutboxItems,
} from '@/testing/insertRecords';
import { insertFile, insertSyncedOrder } from '@/testing/insertReports';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const signOut = jest.fn(async () => {});

let context;

beforeEach(async () => {
  context = await createTestContext();
  useSessionStore.setState({ signOut });
});

function renderSettings() {
  return renderApp(context, { name: 'Tabs', params: { screen: 'Settings' } });
}

test('shows the account and the app version', async () => {
  await renderSettings();

  expect(await screen.findByText('alex@example.test')).toBeOnTheScreen();
  expect(screen.getByText('FirstFix version 1.2.3')).toBeOnTheScreen();
});

test('starts a sync on Sync now', async () => {
  const syncNow = jest.spyOn(context.sync, 'syncNow').mockResolvedValue();
  await renderSettings();

  await pressButton('Sync now');

  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('stores the selected theme', async () => {
  await renderSettings();

  await userEvent.press(await screen.findByRole('radio', { name: 'Light' }));

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(await context.platform.settingsStore.getItem('theme')).toBe('light');
});

describe('language', () => {
  afterEach(() => act(() => saveLanguagePreference(context.platform, 'system')));

  test('applies at once to a screen that is already mounted', async () => {
    await insertOrder(context, { scheduledAt: new Date(2020, 1, 3).toISOString() });
    await renderApp(context);
    await screen.findByText(/Feb 3, 2020/);
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    await userEvent.press(await screen.findByRole('radio', { name: 'Français' }));

    expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
    expect(screen.getByText(/3 févr\. 2020/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test('frees up the stated size after confirmation', async () => {
  const order = await insertSyncedOrder(context);
  const photo = await insertFile(context, order, { isLocal: true, sizeBytes: 1_500_000 });
  await renderSettings();

  await pressButton('Free up space');
  expect(screen.getByText('Free up 1.5 MB?')).toBeOnTheScreen();
  await pressButton('Free up');

  expect(await screen.findByText('Nothing to free up')).toBeOnTheScreen();
  expect(await context.platform.files.hasFile(photo.localUri)).toBe(false);
});

describe('sign-out', () => {
  async function openSheetWithUnsyncedOrder() {
    const order = await insertOrder(context);
    await addNote(context, { workOrderId: order.id, text: 'Fuse replaced' });
    await renderSettings();
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Cancel' });
  }

  test('names the unsynced order in its warning', async () => {
    await openSheetWithUnsyncedOrder();

    expect(await screen.findByText('1 order has not synced')).toBeOnTheScreen();
    expect(screen.getByText('AB-123-CD')).toBeOnTheScreen();
  });

  test('keeps the session and the outbox on Cancel', async () => {
    await openSheetWithUnsyncedOrder();

    await pressButton('Cancel');

    expect(signOut).not.toHaveBeenCalled();
    expect(await listOutboxItems(context)).toHaveLength(1);
  });

  test('ends the session on confirmation', async () => {
    await openSheetWithUnsyncedOrder();

    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    await waitFor(() => expect(signOut).toHaveBeenCalledTimes(1));
  });

  test('warns about an unsynced device that belongs to no order', async () => {
    const { imei, serial, model } = buildDevice();
    await createDevice(context, { imei, serial, model });
    await renderSettings();

    await pressButton('Sign out');

    expect(await screen.findByText('Some changes have not synced')).toBeOnTheScreen();
  });

  test('warns about a queued tracker command', async () => {
    const device = await insertLinkedDevice(context, await insertOrder(context));
    await insertCommand(context, device, { status: 'queued' });
    await renderSettings();

    await pressButton('Sign out');

    expect(await screen.findByText('1 order has not synced')).toBeOnTheScreen();
  });

  test('gives no warning when the outbox is empty', async () => {
    await renderSettings();

    await pressButton('Sign out');

    expect(await screen.findByText(/All your work has synced/)).toBeOnTheScreen();
  });
});
