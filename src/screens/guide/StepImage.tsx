import { Image } from 'expo-image';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { ZoomView } from '@/components/ZoomView';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { type GuideImage, useGuideImage } from '@/hooks/useMedia';
import { fonts, spacing, useTheme } from '@/theme';

const IMAGE_ASPECT_RATIO = 340 / 160;

function ImageContent({ image }: { image: GuideImage }): ReactElement {
  const { colors } = useTheme();
  if (image.format === 'bitmap') {
    return <Image source={{ uri: image.uri }} contentFit="contain" style={styles.bitmap} />;
  }
  return (
    <SvgXml
      aria-hidden
      xml={image.xml}
      width="100%"
      height="100%"
      color={colors.text}
      fontFamily={fonts.semiBold}
    />
  );
}

export const StepImage = memo(function StepImage({
  imageUrl,
  title,
  isHidden = false,
}: {
  imageUrl: string;
  title: string;
  isHidden?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { data: image, isError, refetch } = useGuideImage(imageUrl);
  const [isZoomed, setIsZoomed] = useState(false);

  // The download can have failed long before its step is shown.
  const retryFailedDownload = useLatestCallback(() => isError && void refetch());
  useEffect(() => {
    if (!isHidden) retryFailedDownload();
  }, [isHidden, retryFailedDownload]);

  function closeZoom(): void {
    setIsZoomed(false);
  }

  if (!image) {
    return (
      <Card style={styles.card}>
        <Column align="center" justify="center" style={styles.frame}>
          <Icon name="image" size={28} color={isError ? 'muted' : 'border'} />
          {isError && (
            <>
              <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.4}>
                {t('guide.image.unavailable')}
              </Text>
              <TextButton label={t('common.retry')} onPress={() => void refetch()} />
            </>
          )}
        </Column>
      </Card>
    );
  }

  return (
    <>
      <Card
        accessibilityLabel={t('guide.image.enlarge')}
        onPress={() => setIsZoomed(true)}
        style={styles.card}
      >
        <View style={styles.frame}>
          <ImageContent image={image} />
        </View>
        <View style={styles.zoomHint}>
          <Icon name="up-right-and-down-left-from-center" size={11} color="muted" />
        </View>
      </Card>
      <Modal
        visible={isZoomed}
        onRequestClose={closeZoom}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
      >
        <Screen
          layout="fill"
          header={<ScreenHeader title={title} onBack={closeZoom} />}
          footer={<Button variant="secondary" label={t('common.close')} onPress={closeZoom} />}
        >
          <ZoomView backgroundColor="card">
            <ImageContent image={image} />
          </ZoomView>
        </Screen>
      </Modal>
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  frame: { width: '100%', aspectRatio: IMAGE_ASPECT_RATIO },
  bitmap: { flex: 1 },
  zoomHint: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
});
