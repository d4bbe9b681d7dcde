import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Footer } from '@/components/forms/FormBody';
import { ScoreBlock } from '@/components/games/ScoreBlock';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { useSheetPhoto } from '@/hooks/useScoreSheet';
import { navigateBack } from '@/services/navigation';
import { describeSheet } from './describeSheet';
import { SheetActions, type SheetStepProps } from './SheetActions';
import { SheetPhoto } from './SheetPhoto';
import { SheetScore } from './SheetScore';

/** A sheet that this user has nothing to confirm on: applied, waiting for staff, or another game's. */
export function SheetSummary(props: SheetStepProps & { onCorrect: () => void }): ReactNode {
  const { game, sheet, onReplace } = props;
  const photo = useSheetPhoto(game.id, sheet);
  return (
    <>
      <ScreenScrollView>
        {sheet.failure ? (
          <Notice tone="error" message={sheet.failure.message} />
        ) : (
          <ListRow {...describeSheet(sheet)} />
        )}
        {sheet.status === 'done' ? <ScoreBlock game={game} /> : <SheetScore game={game} sheet={sheet} />}
        <SheetPhoto photo={photo} style={styles.photo} />
        <SheetActions {...props} />
      </ScreenScrollView>
      <Footer>
        {sheet.failure ? (
          <Button label="Try another photo" onPress={onReplace} />
        ) : (
          <Button label="Done" onPress={navigateBack} />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: Math.SQRT2 } });
