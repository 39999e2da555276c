import { readTestSettings } from '../../dev/stack/testSettings';

export const READY_MESSAGE = 'The end-to-end stack is ready';
export const e2eSettings = readTestSettings('e2e', 'E2E_BASE_PORT', 18_080);
