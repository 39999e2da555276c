import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { type ColorName, spacing, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';

const ZOOM_STEP_FACTOR = 2;

interface ZoomViewProps {
  backgroundColor: ColorName;
  children: ReactNode;
}

/** Fills its parent. The buttons are for a user who has one free hand and cannot pinch. */
export function ZoomView({ backgroundColor, children }: ZoomViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  function multiplyScale(factor: number): void {
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  }

  return (
    // On Android a Modal is outside the app's gesture root, so this view brings its own.
    <GestureHandlerRootView
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.viewport, { backgroundColor: colors[backgroundColor] }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <ResumableZoom ref={zoom}>
          <View style={{ width, height }}>{children}</View>
        </ResumableZoom>
      </View>
      <Row gap="sm" style={styles.buttons}>
        <IconButton
          icon="magnifying-glass-minus"
          backgroundColor="border"
          accessibilityLabel={t('guide.zoomOut')}
          onPress={() => multiplyScale(1 / ZOOM_STEP_FACTOR)}
        />
        <IconButton
          icon="magnifying-glass-plus"
          backgroundColor="border"
          accessibilityLabel={t('guide.zoomIn')}
          onPress={() => multiplyScale(ZOOM_STEP_FACTOR)}
        />
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
