import { screen } from '@testing-library/react-native';

import { buildStep } from './builders';
import { insertOrder } from './insertRecords';
import { renderApp } from './renderApp';

/** Inserts an order whose guide is `firstStep` followed by a step without inputs. */
export function insertGuideOrder(context, firstStep = {}, overrides = {}) {
  const steps = [
    buildStep({ id: 'power', ...firstStep }),
    buildStep({ id: 'trim', order: 2, title: 'Refit the trim' }),
  ];
  return insertOrder(context, { template: { steps }, ...overrides });
}

export async function renderGuide(context, order) {
  await renderApp(context, { name: 'GuidedStep', params: { workOrderId: order.id } });
  await screen.findByRole('button', { name: 'All steps' });
}
