import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, type Tone } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
};

export function Notice({
  message,
  tone = 'blue',
  icon,
}: {
  message: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { fills } = useAppearance();
  return (
    <Row
      align="flex-start"
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fills[tone] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={tone} />
      <AppText grow>{message}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: 12, borderRadius: RADIUS.card } });
