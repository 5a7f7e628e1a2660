import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Counter } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppearance } from '@/context/AppearanceContext';
import { useHome } from '@/hooks/queries/home';
import { useIsKeyboardVisible } from '@/hooks/useKeyboard';
import type { TabParams } from './routes';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Products', icon: 'cube' },
  { name: 'Orders', icon: 'receipt' },
  { name: 'Finance', icon: 'wallet' },
  { name: 'More', icon: 'grid' },
] as const;

interface BottomBarProps {
  activeTab: keyof TabParams;
  onSelect: (tab: keyof TabParams) => void;
}

export function BottomBar({ activeTab, onSelect }: BottomBarProps): ReactNode {
  const { t } = useTranslation();
  const { isDark, colors } = useAppearance();
  const { bottom } = useSafeAreaInsets();
  const home = useHome().data;
  const counts: Partial<Record<keyof TabParams, number>> = {
    Orders: home?.newOrders,
    More: home?.unreadReviews,
  };
  if (useIsKeyboardVisible()) return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: bottom,
          borderColor: colors.hairline,
          backgroundColor: isDark ? colors.page : colors.card,
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isActive = name === activeTab;
        const color = isActive ? 'accent' : 'secondary';
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={counts[name] ? `${label} ${counts[name]}` : label}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant={isActive ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
            <Counter count={counts[name]} style={styles.counter} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 65, alignItems: 'center', gap: 2 },
  counter: { position: 'absolute', top: 4, start: '50%', marginStart: 7 },
});
