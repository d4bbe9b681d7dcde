import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Card } from '@/components/ui/Surfaces';
import { Crest } from './Crest';

type OwnerCardProps = Pick<ComponentProps<typeof Crest>, 'owner'> & Pick<ListRowProps, 'subtitle' | 'control'>;

/** Names the team or league that a task screen changes. */
export function OwnerCard({ owner, ...row }: OwnerCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <ListRow leading={<Crest owner={owner} size={40} />} title={owner.name} {...row} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
