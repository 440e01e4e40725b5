import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/i18n';
import { Drawing } from '../ui/drawing';
import { useTheme } from '../ui/theme';

/** The placeholder image that every listing has. */
export function KitchenTile({ size = 72 }: { size?: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={t('browse.placeholder')}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 5,
        backgroundColor: colors.accentTint,
      }}
    >
      <Drawing name="tiffin" size={size * 0.84} />
    </View>
  );
}
