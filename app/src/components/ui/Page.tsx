import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { KeyboardAwareScrollView } from '@/lib/keyboard';

import { PageFrame, type PageFrameProps } from './PageFrame';

// Above the keyboard there is room for a field's error and, where there is one, the footer.
const ROOM_FOR_ERROR = 48;
const ROOM_FOR_FOOTER = 120;

interface PageProps extends PageFrameProps {
  children: ReactNode;
  form?: boolean;
}

export function Page({ children, form, ...frame }: PageProps) {
  const bottomOffset = frame.footer ? ROOM_FOR_FOOTER : ROOM_FOR_ERROR;
  return (
    <PageFrame {...frame}>
      {(scrolling) =>
        form ? (
          <KeyboardAwareScrollView {...scrolling} bottomOffset={bottomOffset}>
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <ScrollView {...scrolling}>{children}</ScrollView>
        )
      }
    </PageFrame>
  );
}
