import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';

export const needsRefreshButton: boolean = true;

const threshold = 56;

/** react-native-web's own does nothing. A ScrollView passes itself in as the child. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps): ReactNode {
  const startY = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);
  const height = refreshing ? threshold : pulled;

  function start({ currentTarget, target, touches }: TouchEvent) {
    // Touches in a dialog bubble here through React, though the dialog is elsewhere in the page.
    const inside = target instanceof Node && currentTarget.contains(target);
    const atTop = currentTarget.firstElementChild?.scrollTop === 0;
    startY.current = inside && atTop ? touches[0]?.clientY : undefined;
  }
  function move({ touches }: TouchEvent) {
    if (startY.current === undefined || !touches[0]) return;
    setPulled(Math.max(0, Math.min((touches[0].clientY - startY.current) / 2, threshold)));
  }
  function end() {
    if (pulled === threshold) onRefresh?.();
    setPulled(0);
  }

  return (
    <View style={style}>
      {height > 0 && (
        <View aria-hidden style={{ height, opacity: height / threshold, justifyContent: 'center' }}>
          <ActivityIndicator color={tintColor} />
        </View>
      )}
      <div
        style={{ display: 'contents' }}
        onTouchStart={start}
        onTouchMove={move}
        onTouchEnd={end}
        onTouchCancel={() => setPulled(0)}
      >
        {children}
      </div>
    </View>
  );
}
