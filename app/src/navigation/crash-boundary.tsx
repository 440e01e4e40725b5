import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { dropRestoredQueries } from '../api/stored-queries';
import { useTranslation } from '../i18n/i18n';
import { restartApp } from '../platform/restart';
import { EmptyState } from '../ui/empty-state';
import { content } from '../ui/screen';
import { useTheme } from '../ui/theme';

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A stored answer of an older shape would otherwise crash every start.
  useEffect(() => {
    if (dropRestoredQueries()) resetErrorBoundary();
  }, [resetErrorBoundary]);
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={content}
    >
      <EmptyState
        drawing="pot"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.crashAction'), onPress: restartApp }}
      />
    </ScrollView>
  );
}
