import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { column } from './layout';
import { ScreenFrame, type FrameProps } from './screen-frame';

interface Props extends FrameProps {
  children: ReactNode;
}

export const content = { ...column, flexGrow: 1, paddingTop: 8, paddingBottom: 24 } as const;

/** A scrolling page whose children are 16 apart. */
export function Screen({ children, ...frame }: Props): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {(refreshControl) => (
        <ScrollView
          testID="page"
          // Lets a keyboard scroll a page that has no control on it.
          tabIndex={0}
          style={{ flex: 1 }}
          contentContainerStyle={[content, { gap: 16 }]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
