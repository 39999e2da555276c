import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  WorkOrders: 'clipboard-list',
  Devices: 'microchip',
  Reports: 'file-lines',
  Settings: 'gear',
};

interface TabBarProps extends BottomTabBarProps {
  /** Shows the raised button between the tabs. */
  onCreate?: () => void;
}

export function TabBar({ state, navigation, insets, onCreate }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const label = t(`common.tabs.${name}`);
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'muted';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name]} size={20} color={color} />
        <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.slice(0, middleIndex)}
      {onCreate && (
        <View style={styles.createSlot}>
          <Touchable
            aria-label={t('common.tabs.newOrder')}
            onPress={onCreate}
            style={styles.create}
          >
            <Icon name="plus" size={22} color="onPrimary" />
          </Touchable>
        </View>
      )}
      {tabs.slice(middleIndex)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, minHeight: 60 },
  createSlot: { flex: 1, alignItems: 'center' },
  create: {
    width: 62,
    height: 62,
    marginTop: -20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 14px ${colors.primaryGlow}`,
  },
}));
