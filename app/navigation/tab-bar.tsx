import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { OperatorTabParams, WorkerTabParams } from '@/lib/navigation/routes';
import { colors, floatingShadow, radii, readableColumn, spacing } from '@/lib/theme';

type TabName = keyof WorkerTabParams | keyof OperatorTabParams;

const CREATE_BUTTON_SIZE = 64;
const MAX_BADGE_COUNT = 99;
const TAB_ICONS: Record<TabName, Icon> = {
  Map: MapTrifoldIcon,
  MyTasks: ClipboardTextIcon,
  Earnings: WalletIcon,
  Tasks: ClipboardTextIcon,
  Reviews: SealCheckIcon,
  Payouts: BankIcon,
  Settings: GearSixIcon,
};

function Tab({
  name,
  isFocused,
  count,
  onPress,
}: {
  name: TabName;
  isFocused: boolean;
  count: number;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const TabIcon = TAB_ICONS[name];
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      label={count ? t('common.tabs.withUpdates', { label, count }) : label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <TabIcon
          size={24}
          weight={isFocused ? 'fill' : 'regular'}
          color={isFocused ? colors.accent : colors.inactiveIcon}
        />
        {count > 0 && (
          <View style={styles.badge}>
            <Text variant="groupLabel" color="onAccent" allowFontScaling={false}>
              {Math.min(count, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="metadata"
        color={isFocused ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A tab's `tabBarBadge` option is its count. `onCreate` adds the raised button in the centre. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  onCreate,
}: BottomTabBarProps & { onCreate?: () => void }) {
  const { t } = useTranslation();
  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name as TabName}
      isFocused={index === state.index}
      count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
      onPress={() => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!event.defaultPrevented) navigation.navigate(route.name);
      }}
    />
  ));
  const middleIndex = tabs.length / 2;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middleIndex)}
        {onCreate && (
          <Touchable label={t('common.tabs.create')} onPress={onCreate} style={styles.createButton}>
            <PlusIcon size={28} weight="bold" color={colors.onAccent} />
          </Touchable>
        )}
        {tabs.slice(middleIndex)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
  createButton: {
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    marginTop: -spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    ...floatingShadow,
  },
});
