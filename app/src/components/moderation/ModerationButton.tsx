import type { ComponentProps } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { type ModerationAction, useModerationAction } from '@/lib/moderation/use-moderation-action';

type ModerationButtonProps = { action: ModerationAction } & Pick<
  ComponentProps<typeof PillButton>,
  'label' | 'variant' | 'style'
>;

export function ModerationButton({ action, variant = 'quiet', ...button }: ModerationButtonProps) {
  return <PillButton variant={variant} {...button} {...useModerationAction(action)} />;
}
