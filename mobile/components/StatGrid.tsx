import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ForegroundColor } from '@/constants/theme';
import { formatNumber } from '@/services/format';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Layout';

interface Stat {
  label: string;
  value: number;
  /** Used when the value is not zero. */
  color?: ForegroundColor;
}

export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <Row wrap align="stretch">
      {stats.map(({ label, value, color }) => (
        <Card key={label} gap={0} style={styles.stat}>
          <AppText variant="figure" align="center" color={value === 0 ? 'secondary' : color}>
            {formatNumber(value)}
          </AppText>
          <AppText variant="caption" align="center" color="secondary">
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, minWidth: 72, paddingHorizontal: 8 } });
