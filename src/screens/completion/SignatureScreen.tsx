import { StackActions } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FallbackScreen } from '@/components/FallbackScreen';
import { HeroCard } from '@/components/HeroCard';
import { Column, Row } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { usePlatform } from '@/hooks/usePlatform';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';
import type { SignaturePadHandle } from '@/platform';
import { saveSignature } from '@/services/completion/draft';
import { getCustomerContact } from '@/services/completion/evidence';
import { createThemedStyles, fixedColors, radii, spacing } from '@/theme';

/** It does not scroll, because a scroll view would take the strokes for its own gesture. */
export function SignatureScreen({ navigation, route }: RootScreenProps<'Signature'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { SignaturePad } = usePlatform();
  const { workOrderId } = route.params;
  const query = useWorkOrder(workOrderId);
  const pad = useRef<SignaturePadHandle>(null);
  const [hasStrokes, setHasStrokes] = useState(false);
  const save = useServiceMutation(async (context) => {
    const image = await pad.current?.exportImage();
    if (!image) throw new Error('exportImage returned no image for a pad with strokes');
    await saveSignature(context, { workOrderId, image });
  });

  if (!query.data) return <FallbackScreen title={t('completion.signature.title')} query={query} />;
  const { order, company, vehicle, template } = query.data;

  function clearStrokes(): void {
    pad.current?.clearStrokes();
    setHasStrokes(false);
  }

  // Unlike goBack, popTo skips the DiscardGuard's confirmation.
  function closeScreen(): void {
    const previous = navigation.getState().routes.at(-2);
    if (previous) navigation.dispatch(StackActions.popTo(previous.name, previous.params));
  }

  const header = (
    <ScreenHeader
      title={t('completion.signature.title')}
      subtitle={joinDetails(order.number, company.name)}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        flex={1}
        variant="secondary"
        label={t('completion.signature.clear')}
        onPress={clearStrokes}
      />
      <Button
        flex={2.3}
        icon="check"
        label={t('completion.signature.save')}
        isDisabled={!hasStrokes}
        isLoading={save.isPending}
        onPress={() => save.mutate(undefined, { onSuccess: closeScreen })}
      />
    </ButtonRow>
  );

  return (
    <Screen layout="fill" header={header} footer={footer}>
      <Column fill style={styles.content}>
        <HeroCard>
          <Row wrap justify="space-between">
            <Text variant="cardTitle" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {template.name}
            </Text>
            <Plate plate={vehicle.plate} />
          </Row>
          <Text color="onHero" maxFontSizeMultiplier={1.2}>
            {t('completion.signature.padStatement')}
          </Text>
        </HeroCard>
        <View style={styles.paper}>
          <SignaturePad
            ref={pad}
            style={styles.pad}
            accessibilityLabel={t('completion.signature.pad')}
            penColor={fixedColors.onPaper}
            backgroundColor={fixedColors.paper}
            onStrokeEnd={() => setHasStrokes(true)}
          />
          <View style={styles.baseline}>
            <Text variant="caption" color="onPaper" align="center" numberOfLines={1}>
              {getCustomerContact(query.data).customerContactName ||
                t('completion.signature.label')}
            </Text>
          </View>
        </View>
        {/* An overlay, because resizing the pad would erase its strokes. */}
        <View style={styles.errorOverlay}>
          <ErrorBanner error={save.error} />
        </View>
      </Column>
      <DiscardGuard hasChanges={hasStrokes} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.paperBorder,
    backgroundColor: colors.paper,
  },
  pad: { flex: 1 },
  baseline: {
    position: 'absolute',
    top: '62%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.sm,
    pointerEvents: 'none',
    borderTopWidth: 1.5,
    borderTopColor: colors.paperBorder,
  },
  errorOverlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
