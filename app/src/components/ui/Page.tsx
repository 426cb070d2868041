import { type ReactNode, use } from 'react';
import { ScrollView } from 'react-native';

import { KeyboardAwareScrollView } from '@/lib/keyboard';

import { PageBar } from './page-bar';
import { PageFrame, type PageFrameProps } from './PageFrame';

// Above the keyboard there is room for a field's error and, where there are any, the footer and the bar.
const ROOM_FOR_ERROR = 48;
const ROOM_FOR_FOOTER = 120;
const ROOM_FOR_BAR = 56;

interface PageProps extends PageFrameProps {
  children: ReactNode;
  form?: boolean;
}

export function Page({ children, form, ...frame }: PageProps) {
  const roomForBar = use(PageBar) ? ROOM_FOR_BAR : 0;
  const bottomOffset = (frame.footer ? ROOM_FOR_FOOTER : ROOM_FOR_ERROR) + roomForBar;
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
