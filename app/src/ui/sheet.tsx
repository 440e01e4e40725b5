import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/i18n';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { Text } from './text';
import { size, useTheme } from './theme';
import { ToastOutlet } from './toast';

interface Props {
  title: string;
  /** Leave it out where the sheet is mounted only while it is open. */
  open?: boolean;
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet on a phone and a dialog on a wide screen. Modal holds the focus, returns it, and
 * closes on Escape and on Android's back button.
 */
export function Sheet({ title, open = true, onClose, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, largeText } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > size.column;
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          paddingTop: insets.top + 24,
          justifyContent: wide ? 'center' : 'flex-end',
          backgroundColor: colors.scrim,
        }}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.panel,
            wide && styles.dialog,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <ToastOutlet />
          <Row align="flex-start" style={styles.header}>
            <Text
              preset="section"
              heading={2}
              maxScale={1.5}
              style={{ flex: 1, paddingVertical: 10 }}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
            {largeText && footer ? <Stack gap={8}>{footer}</Stack> : null}
          </ScrollView>
          {!largeText && footer ? (
            <Stack gap={8} style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  dialog: { width: 480, alignSelf: 'center', borderRadius: 24, marginBottom: 24 },
  header: { paddingTop: 12, paddingLeft: size.gutter, paddingRight: 4 },
  content: { gap: 16, padding: size.gutter, paddingTop: 4 },
  footer: { padding: size.gutter, paddingTop: 4 },
});
