import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '../platform/accessibility';
import { createStore, useStore } from '../platform/store';
import { column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { size, useTheme } from './theme';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const current = createStore<Toast | undefined>(undefined);

const outlets = createStore<string[]>([]);

/** Shows and announces a short message, with an action such as Undo. It replaces the last one. */
export function showToast(message: string, action?: Toast['action']): void {
  current.set({ message, action });
  announce(message);
}

/** An action such as Undo belongs to the screen that offered it, and leaves with that screen. */
export function dropToastAction(): void {
  if (current.get()?.action) current.set(undefined);
}

/** Floats the toast above whatever follows it. Screen and Sheet each have one; the newest draws. */
export function ToastOutlet(): ReactNode {
  const { colors } = useTheme();
  const id = useId();
  useEffect(() => {
    outlets.set([...outlets.get(), id]);
    return () => outlets.set(outlets.get().filter((other) => other !== id));
  }, [id]);
  const latest = useStore(current);
  const toast = useStore(outlets).at(-1) === id ? latest : undefined;
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => current.set(undefined), toast.action ? 10_000 : 4_000);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <View style={[column, { zIndex: 1 }]}>
      <Row
        wrap
        gap={0}
        spread
        style={[
          styles.toast,
          { backgroundColor: colors.text, pointerEvents: action ? 'auto' : 'none' },
        ]}
      >
        <Text preset="small" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              current.set(undefined);
              action.onPress();
            }}
          >
            <Text
              preset="label"
              color="accentTint"
              bold
              style={{ textDecorationLine: 'underline' }}
            >
              {action.label}
            </Text>
          </Tappable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: 12,
    left: size.gutter,
    right: size.gutter,
    borderRadius: 14,
  },
  message: { flexGrow: 1, flexBasis: 180, paddingHorizontal: 16, paddingVertical: 14 },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: 16 },
});
