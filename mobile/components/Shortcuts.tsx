import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface Shortcut {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function Shortcuts({
  shortcuts,
  disabled,
}: {
  shortcuts: readonly Shortcut[];
  disabled?: boolean;
}): ReactNode {
  return (
    <Row gap={4} align="stretch">
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable key={icon} onPress={onPress} disabled={disabled} style={styles.shortcut}>
          <IconDisc name={icon} size={44} />
          <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: 4 },
});
