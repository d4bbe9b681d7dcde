import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { layout } from '@/constants/theme';
import { useHasOpenSheet } from '@/store/openSheets';

/** Unreachable by a screen reader while isCovered. accessibilityViewIsModal is iOS-only and hides only siblings. */
export function CoverableView({ isCovered, ...props }: ViewProps & { isCovered: boolean }): ReactNode {
  return (
    <View
      // Otherwise a change of isCovered would move the children to another native parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}

/** Wraps everything that sheets are drawn over. */
export function SheetUnderlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <CoverableView isCovered={useHasOpenSheet()} style={layout.fill}>
      {children}
    </CoverableView>
  );
}
