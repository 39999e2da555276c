import { renderAsync } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { Deferred } from './Deferred';

const recordCommit = jest.fn();

function CommitRecorder({ text }) {
  useLayoutEffect(() => void recordCommit(text), [text]);
  return null;
}

function Search({ searchText }) {
  return (
    <>
      <Deferred>
        <CommitRecorder text={`results ${searchText}`} />
      </Deferred>
      <CommitRecorder text={`field ${searchText}`} />
    </>
  );
}

test('mounts its children with the rest of the screen', async () => {
  await renderAsync(<Search searchText="a" />);

  expect(recordCommit.mock.calls.flat()).toEqual(['results a', 'field a']);
});

test('updates its children after the rest of the screen', async () => {
  const { rerenderAsync } = await renderAsync(<Search searchText="a" />);
  recordCommit.mockClear();

  await rerenderAsync(<Search searchText="ab" />);

  expect(recordCommit.mock.calls.flat()).toEqual(['field ab', 'results ab']);
});
