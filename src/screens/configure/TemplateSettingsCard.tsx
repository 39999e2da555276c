import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuideTemplate } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { TemplateSettingsState } from '@/domain/commands';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { i18n } from '@/i18n';
import { createThemedStyles, radii, spacing } from '@/theme';

const STATE_ICONS = {
  unsent: { name: 'circle-exclamation', color: 'accent' },
  pending: { name: 'clock', color: 'accent' },
  acknowledged: { name: 'circle-check', color: 'success' },
  failed: { name: 'circle-xmark', color: 'danger' },
} as const;

const PARAMETER_ICONS = [
  ['reportingIntervalSeconds', 'stopwatch'],
  ['overspeedThresholdKmh', 'gauge-high'],
] as const;

interface TemplateSetting {
  icon: IconName;
  text: string;
}

function listTemplateSettings({
  recommendedParameters,
  wiredIgnition,
}: GuideTemplate): TemplateSetting[] {
  const settings = PARAMETER_ICONS.flatMap<TemplateSetting>(([parameter, icon]) => {
    const value = recommendedParameters[parameter];
    if (value === null) return [];
    return { icon, text: i18n.t(`configure.parameter.${parameter}.command`, { value }) };
  });
  if (wiredIgnition)
    settings.push({ icon: 'key', text: i18n.t('configure.templateSettings.wiredIgnition') });
  return [
    ...settings,
    { icon: 'satellite-dish', text: i18n.t('configure.templateSettings.readings') },
    { icon: 'moon', text: i18n.t('configure.templateSettings.sleep') },
  ];
}

interface TemplateSettingsCardProps {
  template: GuideTemplate;
  state: TemplateSettingsState;
  isExpanded: boolean;
}

export function TemplateSettingsCard({
  template,
  state,
  isExpanded,
}: TemplateSettingsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`configure.templateSettings.state.${state}`);
  useAnnouncement(title);
  return (
    <Card borderTone={state === 'failed' ? 'danger' : undefined}>
      <Row>
        <Icon {...STATE_ICONS[state]} size={21} />
        <Column fill gap="none" aria-live="polite">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {template.name}
          </Text>
        </Column>
      </Row>
      {isExpanded && (
        <Column gap="sm" style={styles.list}>
          {listTemplateSettings(template).map(({ icon, text }) => (
            <Row key={icon} gap="sm">
              <Column align="center" style={styles.icon}>
                <Icon name={icon} size={13} color="info" />
              </Column>
              <Column fill>
                <Text variant="caption">{text}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.inset },
  icon: { width: spacing.lg },
}));
