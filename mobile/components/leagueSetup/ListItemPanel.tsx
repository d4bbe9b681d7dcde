import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';

interface ListItemPanelProps {
  title: string;
  onMoveUp?: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** The fields of one item of an editable list. */
export function ListItemPanel({ title, onMoveUp, onDelete, children }: ListItemPanelProps): ReactNode {
  return (
    <Panel role="group" aria-label={title}>
      <View style={[layout.tightRow, styles.heading]}>
        <Text variant="label" color="secondary" style={layout.fill}>
          {title}
        </Text>
        {onMoveUp && (
          <IconButton icon="arrow-up" size={20} color="secondary" label={`Move ${title} up`} onPress={onMoveUp} />
        )}
        <IconButton icon="trash-outline" size={20} color="secondary" label={`Delete ${title}`} onPress={onDelete} />
      </View>
      <View style={styles.fields}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACING.gutter },
  fields: { gap: SPACING.inner, padding: SPACING.gutter, paddingTop: 0 },
});
