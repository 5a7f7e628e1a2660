import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends Partial<Pick<TouchableProps, 'onPress' | 'onLongPress' | 'style' | 'testID'>> {
  gap?: number;
  /** Makes the card a checkbox. */
  isSelected?: boolean;
}

export function Card({
  gap = 8,
  isSelected,
  onPress,
  onLongPress,
  style,
  testID,
  children,
}: PropsWithChildren<CardProps>): ReactNode {
  const { colors } = useAppearance();
  const borderColor = isSelected ? colors.accent : colors.hairline;
  const cardStyle = [styles.card, { gap, backgroundColor: colors.card, borderColor }, style];
  if (!onPress)
    return (
      <View style={cardStyle} testID={testID}>
        {children}
      </View>
    );
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
      testID={testID}
    >
      {children}
    </Touchable>
  );
}

/** A surface inside a card. */
export function Panel({ gap = 8, children }: PropsWithChildren<{ gap?: number }>): ReactNode {
  const { colors } = useAppearance();
  return <View style={[styles.panel, { gap, backgroundColor: colors.panel }]}>{children}</View>;
}

interface SectionHeadingProps {
  title: string;
  icon: IconName;
}

export function SectionHeading({ title, icon }: SectionHeadingProps): ReactNode {
  return (
    <Row>
      <Icon name={icon} />
      <AppText variant="subtitle" role="heading">
        {title}
      </AppText>
    </Row>
  );
}

export function Section({
  gap = 16,
  children,
  ...heading
}: PropsWithChildren<SectionHeadingProps & { gap?: number }>): ReactNode {
  return (
    <Column gap={12}>
      <SectionHeading {...heading} />
      <SectionCard gap={gap}>{children}</SectionCard>
    </Column>
  );
}

export function SectionCard({ gap = 16, ...props }: PropsWithChildren<CardProps>): ReactNode {
  return <Card gap={gap} {...props} style={[styles.section, gap === 0 && styles.menu, props.style]} />;
}

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: RADIUS.card, borderWidth: 1 },
  panel: { padding: 12, borderRadius: RADIUS.card },
  section: { padding: GUTTER, borderRadius: RADIUS.section },
  menu: { paddingVertical: 4 },
});
