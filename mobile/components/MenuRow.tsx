import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Counter } from './Badge';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  count?: number;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function MenuRow({
  title,
  detail,
  icon,
  tone,
  count,
  leading,
  trailing,
  ...props
}: MenuRowProps): ReactNode {
  return (
    <Touchable style={styles.row} {...props}>
      {icon ? <IconDisc name={icon} tone={tone} /> : leading}
      <Column grow>
        <AppText variant="label" color={tone === 'red' ? tone : 'text'} direction="auto">
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      <Counter count={count} />
      {trailing === undefined ? <Icon name="chevron-forward" color="secondary" /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});
