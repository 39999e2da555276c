import { getConfigurationState } from './stageStates';

const APPLIED_TEMPLATE = {
  deviceId: 'first',
  kind: 'apply_template_settings',
  status: 'acknowledged',
};
const SET_PARAMETER = { ...APPLIED_TEMPLATE, kind: 'set_param' };

test.each([
  ['only another command', { commands: [SET_PARAMETER] }, 'unsent'],
  ['applied kit settings', {}, 'acknowledged'],
  ['queued kit settings', { commands: [{ ...APPLIED_TEMPLATE, status: 'queued' }] }, 'pending'],
  [
    'failed kit settings before another command',
    { commands: [{ ...APPLIED_TEMPLATE, status: 'failed' }, SET_PARAMETER] },
    'failed',
  ],
  ['a second tracker without them', { devices: [{ id: 'first' }, { id: 'second' }] }, 'unsent'],
  ['a closed order without them', { commands: [], isReadOnly: true }, 'skipped'],
])('derives the configuration state for %s', (_name, overrides, expected) => {
  const detail = { devices: [{ id: 'first' }], commands: [APPLIED_TEMPLATE], ...overrides };

  expect(getConfigurationState(detail, 'technician')).toBe(expected);
});
