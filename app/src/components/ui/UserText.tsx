import { usePalette } from '@/theme/themed-styles';

import { AppText, type AppTextProps } from './AppText';
import { LinkedText } from './LinkedText';

interface UserTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
}

/** A paragraph that a member wrote. */
export function UserText({ text, ...props }: UserTextProps) {
  const { onBrand } = usePalette();
  return (
    <AppText {...props}>
      <LinkedText text={text} linkColor={props.tone === 'onBrand' ? onBrand : undefined} />
    </AppText>
  );
}
