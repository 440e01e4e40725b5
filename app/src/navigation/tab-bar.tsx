import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabRoute, Tabs } from '../components/routes';
import { useTranslation } from '../i18n/i18n';
import { CountBadge } from '../ui/badge';
import { Icon, type IconName } from '../ui/icon';
import { column, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { useHolder } from './access';
import { tabs } from './routes';

const icons: Record<keyof Tabs, IconName> = {
  Browse: 'search',
  MyPlan: 'tiffin',
  ListKitchen: 'plus-circle',
  MyKitchen: 'pot',
  Review: 'shield',
};

/** The library's own bar has a fixed height, which clips long and large labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const current = state.routes[state.index]?.name;
  const hidden = {
    owner: useHolder('owner') === undefined,
    reviewer: useHolder('reviewer') === undefined,
    diner: false,
  };
  return (
    <View
      role="navigation"
      style={{
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
        paddingBottom: insets.bottom,
      }}
    >
      <Row role="tablist" gap={0} align="stretch" style={[column, { paddingHorizontal: 0 }]}>
        {tabs
          .filter(({ access }) => !(access && hidden[access]))
          .map((tab) => (
            <Tab
              key={tab.name}
              {...tab}
              selected={tab.name === current}
              onPress={() => navigation.navigate(tab.name)}
            />
          ))}
      </Row>
    </View>
  );
}

const useNoBadge = () => 0;

function Tab({
  name,
  useBadge = useNoBadge,
  selected,
  onPress,
}: TabRoute & { selected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useBadge();
  const label = t(`common.tabs.${name}`);
  const ink = selected ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('common.tabWaiting', { tab: label, number: count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && { backgroundColor: colors.accentTint }]}>
        <Icon name={icons[name]} size={22} color={ink} />
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      </View>
      <Text preset="caption" color={ink} maxScale={1.2} center>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
    paddingHorizontal: 2,
  },
  pill: { width: 56, alignItems: 'center', paddingVertical: 4, borderRadius: 20 },
  badge: { position: 'absolute', top: -4, right: 0 },
});
