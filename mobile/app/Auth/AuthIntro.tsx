import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { IconDisc, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';

export function AuthIntro({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <Column gap={12} align="center">
      <IconDisc name={icon} size={72} />
      <AppText color="secondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}
