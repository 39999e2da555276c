import { act, renderAsync, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useImperativeHandle, useState } from 'react';

import { SearchResultList } from './SearchResultList';
import { Text } from './Text';

const PLATES = ['AB-123-CD', 'GH-482-KL', 'DK-640-PA'].map((plate) => ({ plate }));
const pendingPromise = new Promise(() => undefined);

function Suspender() {
  return use(pendingPromise);
}

function Results({ ref }) {
  const [state, setState] = useState({ data: PLATES, isSuspended: false });
  useImperativeHandle(ref, () => setState);
  return (
    <Suspense>
      <SearchResultList
        data={state.data}
        keyExtractor={({ plate }) => plate}
        renderItem={({ item }) => <Text>{item.plate}</Text>}
      />
      {state.isSuspended && <Suspender />}
    </Suspense>
  );
}

test('keeps its items when a background render with fewer items is discarded', async () => {
  const setState = { current: null };
  await renderAsync(<Results ref={setState} />);
  await act(async () =>
    startTransition(() => setState.current({ data: PLATES.slice(0, 1), isSuspended: true })),
  );

  await act(async () => setState.current({ data: PLATES, isSuspended: false }));

  expect(screen.getByText('DK-640-PA')).toBeOnTheScreen();
});
