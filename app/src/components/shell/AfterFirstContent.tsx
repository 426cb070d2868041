import { type ReactNode, useState } from 'react';

import { useAfterFirstContent } from '@/lib/first-content';

interface AfterFirstContentProps {
  children: ReactNode;
  isInView: boolean;
}

/** Keeps what is out of view from delaying the first screen. Once drawn, it stays. */
export function AfterFirstContent({ children, isInView }: AfterFirstContentProps) {
  const [wasInView, setWasInView] = useState(isInView);
  if (isInView && !wasInView) setWasInView(true);
  return useAfterFirstContent() || wasInView ? children : null;
}
