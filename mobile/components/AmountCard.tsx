import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FIGURE_TEXT_SCALE, type Tone } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { isNegative } from '@midmak/domain/rules/money';
import { AppText } from './AppText';
import { SectionCard } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';

/** An amount with more characters is set smaller, so that it stays on one line. */
const MAX_LARGE_AMOUNT_LENGTH = 10;

interface AmountCardProps {
  label: string;
  amount: string;
  icon: IconName;
  tone: Tone;
  /** The main figure of a screen is larger, and gold. */
  isMain?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function AmountCard({
  label,
  amount,
  icon,
  tone,
  isMain,
  children,
  ...card
}: PropsWithChildren<AmountCardProps>): ReactNode {
  const { formatMoney } = useFormatter();
  const positiveColor = isMain ? 'gold' : 'text';
  const isLong = amount.length > MAX_LARGE_AMOUNT_LENGTH;
  return (
    <SectionCard gap={8} style={!isMain && styles.compact} {...card}>
      <Row gap={12}>
        <IconDisc name={icon} tone={tone} size={44} />
        <Column grow>
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FIGURE_TEXT_SCALE}>
            {label}
          </AppText>
          <AppText
            variant={isMain && !isLong ? 'display' : 'figure'}
            color={isNegative(amount) ? 'red' : positiveColor}
            maxFontSizeMultiplier={isMain || isLong ? 1.1 : MAX_FIGURE_TEXT_SCALE}
          >
            {formatMoney(amount)}
          </AppText>
        </Column>
        {card.onPress && (
          <Column style={styles.chevron}>
            <Icon name="chevron-forward" size={16} color="secondary" />
          </Column>
        )}
      </Row>
      {children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: 12 },
  chevron: { position: 'absolute', top: 0, end: 0 },
});
