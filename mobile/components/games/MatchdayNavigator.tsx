import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeMatchday, type MatchdaySummary } from '@homestand/domain/games/matchdays';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useNowMs } from '@/hooks/useNowMs';

interface MatchdayNavigatorProps {
  matchdays: MatchdaySummary[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function MatchdayNavigator({ matchdays, selectedIndex, onSelect }: MatchdayNavigatorProps): ReactNode {
  const styles = useStyles();
  const nowMs = useNowMs();
  const [listState, setListState] = useState<'unused' | 'open' | 'closed'>('unused');
  // A long season has hundreds of dates to format.
  const options = (listState === 'unused' ? [] : matchdays).map((matchday, index) => {
    const { title, detail } = describeMatchday(matchday, nowMs);
    return { value: index, label: title, subtitle: detail };
  });
  const selectedMatchday = matchdays[selectedIndex];
  if (!selectedMatchday) return null;
  const description = describeMatchday(selectedMatchday, nowMs);

  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-back"
        size={20}
        color="page"
        label="Previous matchday"
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
        style={styles.button}
      />
      <Touchable
        accessibilityHint="Opens the list of matchdays"
        onPress={() => setListState('open')}
        style={[layout.row, styles.button, styles.title]}
      >
        <Text variant="button" color="page" numberOfLines={1} style={layout.shrink}>
          {[description.title, description.detail].filter(Boolean).join(' · ')}
        </Text>
        <Icon name="chevron-down" size={14} color="page" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        size={20}
        color="page"
        label="Next matchday"
        disabled={selectedIndex === matchdays.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
        style={styles.button}
      />
      <OptionSheet
        label="Go to"
        options={options}
        value={selectedIndex}
        onChange={onSelect}
        isOpen={listState === 'open'}
        onClose={() => setListState('closed')}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { borderRadius: RADII.card, backgroundColor: colors.primary },
  title: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.inner },
}));
