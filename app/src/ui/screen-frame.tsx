import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/i18n';
import { needsRefreshButton, RefreshControl } from '../platform/refresh-control';
import { IconButton } from './button';
import { column, Row, Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { dropToastAction, ToastOutlet } from './toast';

export interface FrameProps {
  /** The heading, and the browser's title for the page. */
  title: string;
  /** Leaves the heading to the content, which must then have one of level 1. */
  hideTitle?: boolean;
  subtitle?: string;
  /** IconButtons at the end of the title's row. */
  actions?: ReactNode;
  /** Stays below the title while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Runs on a pull, on the web's refresh button, and on coming back to the screen. */
  onRefresh?: () => Promise<unknown>;
}

interface Props extends FrameProps {
  children: (refreshControl?: ReactElement<RefreshControlProps>) => ReactNode;
}

/** What Screen and ListScreen share: safe area, keyboard, title, back button, footer and refresh. */
export function ScreenFrame({
  title,
  hideTitle,
  subtitle,
  actions,
  toolbar,
  footer,
  onRefresh,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const pushed = navigation.getState()?.type === 'stack';
  const [refreshing, setRefreshing] = useState<'pull' | 'button'>();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const wasAway = useRef(false);
  const onReturn = useEffectEvent(() => void onRefresh?.());
  useEffect(() => {
    if (focused && wasAway.current) onReturn();
    wasAway.current = !focused;
    return focused ? dropToastAction : undefined;
  }, [focused]);

  function refresh(by: 'pull' | 'button') {
    setRefreshing(by);
    void onRefresh?.().finally(() => setRefreshing(undefined));
  }

  const subtitleText = subtitle ? (
    <Text preset="small" color="muted" maxScale={1.15}>
      {subtitle}
    </Text>
  ) : null;
  // Beside the buttons, a long one would grow into a tower.
  const longSubtitle = (subtitle?.length ?? 0) > 36;

  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: pushed ? insets.bottom : 0,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={{ flex: 1 }}
      >
        <Row
          gap={0}
          style={[
            column,
            {
              minHeight: 60,
              paddingTop: subtitle ? 12 : 6,
              paddingBottom: 6,
              paddingLeft: pushed ? 4 : 16,
              paddingRight: 4,
            },
          ]}
        >
          {pushed && (
            <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
          )}
          <Stack gap={0} grow>
            {!hideTitle && (
              <Text
                preset={
                  title.length > 28 ? 'name' : pushed || title.length > 20 ? 'section' : 'title'
                }
                heading={1}
                maxScale={1.3}
              >
                {title}
              </Text>
            )}
            {!longSubtitle && subtitleText}
          </Stack>
          {onRefresh && needsRefreshButton && (
            <IconButton
              icon="refresh"
              label={t('common.refresh')}
              busy={refreshing === 'button'}
              onPress={() => refresh('button')}
            />
          )}
          {actions}
        </Row>
        {longSubtitle && (
          <View style={[column, { marginTop: -8, paddingBottom: 4 }]}>{subtitleText}</View>
        )}
        {toolbar ? <View style={column}>{toolbar}</View> : null}
        {children(
          onRefresh && (
            <RefreshControl
              refreshing={refreshing === 'pull'}
              onRefresh={() => refresh('pull')}
              tintColor={colors.accent}
              colors={[colors.accent]}
            />
          ),
        )}
        {focused && <ToastOutlet />}
        {footer ? (
          <View
            style={{ borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface }}
          >
            <Stack gap={8} style={[column, { paddingVertical: 12 }]}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
