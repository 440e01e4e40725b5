import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { createStore } from '../platform/store';
import { CountBadge, type Count } from './badge';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { size, useTheme } from './theme';

interface Props<T extends string> {
  /** What a screen reader calls the group. */
  label: string;
  tabs: readonly ({ value: T; label: string } & Count)[];
  value: T;
  onChange: (value: T) => void;
}

/** Each section draws its own tabs, so the focus has to be handed from the old ones to the new. */
const pressed = createStore(false);

function takeFocus(tab: View | null) {
  if (!tab || !pressed.get()) return;
  pressed.set(false);
  tab.focus();
}

/** The sections of one screen. Give it to Screen as `toolbar`. */
export function SectionTabs<T extends string>({
  label,
  tabs,
  value,
  onChange,
}: Props<T>): ReactNode {
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  // Widths, since on the web onLayout does not report a tab that has only moved.
  const [widths, setWidths] = useState<Record<string, number>>({});
  const before = tabs.slice(
    0,
    tabs.findIndex((tab) => tab.value === value),
  );
  const offset = before.reduce((sum, tab) => sum + (widths[tab.value] ?? 0), 0);
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, offset - 96), animated: false });
  }, [offset]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: colors.line }]}
    >
      <Row role="tablist" aria-label={label} gap={0} style={{ paddingHorizontal: 4 }}>
        {tabs.map((tab) => {
          const chosen = tab.value === value;
          return (
            <Tappable
              key={tab.value}
              role="tab"
              aria-selected={chosen}
              ref={chosen ? takeFocus : undefined}
              onPress={() => {
                pressed.set(!chosen);
                onChange(tab.value);
              }}
              onLayout={({ nativeEvent: { layout } }) =>
                setWidths((known) => ({ ...known, [tab.value]: layout.width }))
              }
              style={[styles.tab, { borderColor: chosen ? colors.accent : 'transparent' }]}
            >
              <Text preset="label" color={chosen ? 'accent' : 'muted'} bold>
                {tab.label}
              </Text>
              <CountBadge count={tab.count} more={tab.more} />
            </Tappable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -size.gutter, borderBottomWidth: 1 },
  tab: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderBottomWidth: 3,
  },
});
