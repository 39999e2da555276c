import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createRef } from 'react';

import { SignaturePad } from './SignaturePad';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPad() {
  const ref = createRef();
  const onStrokeEnd = jest.fn();
  render(
    <SignaturePad
      ref={ref}
      accessibilityLabel="Signature"
      penColor="black"
      backgroundColor="white"
      onStrokeEnd={onStrokeEnd}
    />,
    { createNodeMock: () => ({ injectJavaScript: jest.fn() }) },
  );
  return { ref, onStrokeEnd };
}

function postWebViewMessage(data) {
  fireEvent(screen.UNSAFE_getByType('WebView'), 'message', { nativeEvent: { data } });
}

it('reports the end of a stroke', () => {
  const { onStrokeEnd } = renderPad();

  postWebViewMessage('END');

  expect(onStrokeEnd).toHaveBeenCalledTimes(1);
});

it('exports the decoded image as a file', async () => {
  const exportedImage = renderPad().ref.current.exportImage();

  postWebViewMessage(`data:image/png;base64,${btoa('image bytes')}`);

  expect(await new File((await exportedImage).uri).text()).toBe('image bytes');
});

it('exports null when nothing is drawn', async () => {
  const exportedImage = renderPad().ref.current.exportImage();

  postWebViewMessage('EMPTY');

  expect(await exportedImage).toBeNull();
});
