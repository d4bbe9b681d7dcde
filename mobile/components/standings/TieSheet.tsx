import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatOrdinal } from '@homestand/domain/common/text';
import type { StandingsRow } from '@homestand/domain/standings/standings';
import { Crest } from '@/components/teams/Crest';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';

interface TieSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'subtitle'> {
  rows: StandingsRow[];
  action?: ReactNode;
}

/** The tied teams in order, each followed by what separates it from the next. */
export function TieSheet({ rows, action, ...sheet }: TieSheetProps): ReactNode {
  return (
    <Sheet title="What decides the tie" {...sheet}>
      <View>
        {rows.map(({ team, rank, tieExplanation }) => (
          <Fragment key={team.id}>
            <ListRow
              title={team.name}
              leading={<Crest owner={team} size={28} />}
              trailing={<Text variant="rowStrong">{formatOrdinal(rank)}</Text>}
            />
            {tieExplanation !== null && (
              <Card style={styles.explanation}>
                <Text>{tieExplanation}</Text>
              </Card>
            )}
          </Fragment>
        ))}
        {rows.length === 0 && <Text color="secondary">These teams are no longer level.</Text>}
      </View>
      {action}
    </Sheet>
  );
}

const styles = StyleSheet.create({ explanation: { marginLeft: 40 } });
