import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { size } from './theme';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Replaces the chevron. It may be a control only if the row has no `onPress`. */
  end?: ReactNode;
  danger?: boolean;
  /** No side padding, for use in a Sheet or a padded Card. */
  bare?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, detail, icon, end, danger, bare, onPress }: Props): ReactNode {
  const style = [styles.row, !bare && { paddingHorizontal: size.gutter }];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'muted'} />}
      <Stack gap={0} grow>
        <Text color={danger ? 'danger' : 'text'} style={{ fontWeight: '500' }}>
          {title}
        </Text>
        {detail ? (
          <Text preset="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {end ?? (onPress && <Icon name="chevron-right" size={18} color="muted" />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});
