import { test } from '@playwright/test';

import { buildRowSet, parseRowSet } from '@/testing/rowSets';

import { createOrder, getButton, goBack, openTab } from '../flows';
import { getTestLogin, setAirplaneMode, signIn } from '../support';
import { captureState } from './capture';
import {
  editNextPull,
  failRequests,
  holdRequests,
  signInAsSeededTechnician,
  triggerSync,
} from './setup';

test('list, filters and sync states', async ({ page }) => {
  await signInAsSeededTechnician(page);
  await captureState(page, 'list', 'Step 5 of 9');
  await page.getByRole('radio', { name: /^Open/ }).click();
  await getButton(page, 'Resume').waitFor({ state: 'hidden' });
  await getButton(page, /WO-\d+/)
    .first()
    .hover();
  await page.mouse.wheel(0, 2_000);
  await captureState(page, 'groups', 'Unscheduled');
  await page.getByRole('radio', { name: /^Synced/ }).click();
  await captureState(page, 'synced', 'Done earlier');
  await page.getByRole('searchbox').fill('ZZ-999');
  await captureState(page, 'no-match', 'No matching orders');
  await getButton(page, 'Show all orders').click();

  await setAirplaneMode(page, true);
  await createOrder(page, 'AB-123-CD');
  await goBack(page);
  await captureState(page, 'offline', '1 pending');
  await failRequests(page, '/sync/pull', 503, 'database_unavailable');
  await failRequests(page, '/sync/push', 503, 'database_unavailable');
  await setAirplaneMode(page, false);
  await captureState(page, 'pull-error', /did not arrive/);
});

test('first sync and empty lists', async ({ page }) => {
  const restorePull = await failRequests(page, '/sync/pull', 503, 'database_unavailable');
  await signIn(page, getTestLogin('new.technician@example.com'));
  await captureState(page, 'first-sync-error', 'Your orders have not loaded');

  await restorePull();
  const releasePull = await holdRequests(page, '/sync/pull');
  await editNextPull(page, (pull) => Object.assign(pull, { hasMore: true, remainingCount: 30 }));
  await triggerSync(page);
  await captureState(page, 'first-sync', 'Getting your work ready');

  releasePull();
  await captureState(page, 'empty', 'No work orders yet – create one');
  await openTab(page, 'Reports');
  await captureState(page, 'empty-reports', 'No reports yet');
});

test('long texts and an overdue order', async ({ page }) => {
  await editNextPull(page, (pull) => {
    const { companies, workOrders } = pull;
    const vehicles = parseRowSet(pull.vehicles);
    for (const company of companies) company.name += ' International Refrigerated Haulage Limited';
    for (const vehicle of vehicles) vehicle.plate += '-TRAILER';
    for (const vehicle of vehicles) vehicle.model += ' Long Wheelbase High Roof';
    pull.vehicles = buildRowSet(vehicles);
    for (const order of workOrders) order.siteAddress += ', second gate past the weighbridge';
    for (const order of workOrders) order.scheduledAt = order.createdAt;
  });
  await signInAsSeededTechnician(page);
  await captureState(page, 'long-texts', 'Overdue');
  await getButton(page, /^EL-561-NG/).click();
  await captureState(page, 'long-texts-detail', 'Resume intervention');
});
