import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconDisc, type IconName } from '@/components/Icon';
import { RADIUS, type Tone } from '@/constants/theme';
import { formatNumber } from '@/services/format';

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  note?: string;
  onPress: () => void;
}

export function Tile({ icon, tone, label, count, note, onPress }: TileProps): ReactNode {
  return (
    <Card gap={2} onPress={onPress} style={styles.tile}>
      <IconDisc name={icon} tone={tone} />
      <AppText variant="headline">{formatNumber(count)}</AppText>
      <AppText variant="caption" color="secondary" align="center">
        {label}
      </AppText>
      {note ? (
        <AppText variant="captionStrong" color="amber" align="center">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', borderRadius: RADIUS.section },
});
