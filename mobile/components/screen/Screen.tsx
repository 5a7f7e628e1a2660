import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useOptionalSession } from '@/context/SessionContext';
import type { Resource } from '@/hooks/queries/resource';
import { useBottomInset } from '@/hooks/useKeyboard';
import { Column } from '../Layout';
import { Placeholder } from '../states/Placeholder';
import { Header, type HeaderProps } from './Header';
import { ScrollBody } from './ScrollBody';
import { SyncBanner } from './SyncBanner';

export interface ScreenProps extends HeaderProps {
  /** Stays under the header while the body scrolls. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ toolbar, footer, children, ...header }: PropsWithChildren<ScreenProps>): ReactNode {
  const { colors } = useAppearance();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const hasStore = Boolean(useOptionalSession()?.account.getValue().store);

  return (
    <Column
      grow
      style={{ paddingTop: top, paddingBottom: header.isTab ? 0 : bottomInset, backgroundColor: colors.page }}
    >
      <Header {...header} />
      {hasStore && <SyncBanner />}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <Column grow>{children}</Column>
      {footer ? <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View> : null}
    </Column>
  );
}

/** The screen of a record that is loading, has failed to load or does not exist. */
export function PlaceholderScreen({
  title,
  resource,
}: {
  title: string;
  resource: Resource<unknown>;
}): ReactNode {
  return (
    <Screen title={title}>
      <ScrollBody>
        <Placeholder resource={resource} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1 },
});
