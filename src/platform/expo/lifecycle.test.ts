import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

it('reports the background and the foreground, but not the inactive state', () => {
  const listener = jest.fn();
  lifecycle.addListener(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
