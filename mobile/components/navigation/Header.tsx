import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { HEADER_HEIGHT, layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { navigateBack } from '@/services/navigation';
import { useIsOffline } from '@/store/connectivity';

interface HeaderProps {
  title: ReactNode;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Dark artwork that fills the header. The title, back arrow and status bar turn white over it. */
  background?: ReactNode;
  onBack?: () => void;
}

export function Header({ title, actions, background, onBack = navigateBack }: HeaderProps): ReactNode {
  const color = background ? 'white' : 'primary';
  const isOffline = useIsOffline();
  const isUnderStatusBar = useIsFocused() && !isOffline;
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
      {background && isUnderStatusBar && <StatusBar style="light" />}
      <View style={[layout.tightRow, styles.bar]}>
        <IconButton icon="arrow-back" label="Back" color={color} onPress={onBack} />
        <View style={layout.fill}>
          {typeof title === 'string' ? (
            <Text role="heading" variant="heading" color={color} align="center" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  bar: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.tight },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: TOUCH_TARGET },
});
