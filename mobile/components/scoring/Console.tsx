import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findUndoTargetId } from '@homestand/domain/events/corrections';
import { Button } from '@/components/ui/Button';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { layout, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { showErrorToast } from '@/services/toasts';
import { ConsoleLog } from './ConsoleLog';
import { ConsoleScore } from './ConsoleScore';
import { ConsoleSheet } from './ConsoleSheet';
import { RestoreNotice } from './RestoreNotice';
import type { PanelProps } from './SportConsole';

interface ConsoleProps extends PanelProps {
  /** Above the log. */
  notices: ReactElement;
  /** Between Undo and submitButton. */
  status: ReactNode;
  submitButton: ReactNode;
  /** Replaces every control, and makes the log read-only. */
  lock?: ReactNode;
}

function ConsoleBody({ scoring, notices, status, submitButton, lock }: ConsoleProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.inner;
  const { Panel } = scoring.sportConsole;
  const targetId = findUndoTargetId(scoring.events, scoring.countedEvents);
  const header = (
    <>
      {notices}
      {!lock && <RestoreNotice scoring={scoring} />}
    </>
  );
  return (
    <>
      <View style={styles.log}>
        <ConsoleLog scoring={scoring} header={header} isReadOnly={Boolean(lock)} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.controls}
        contentContainerStyle={[styles.controlsContent, { paddingBottom }]}
      >
        {lock ?? (
          <FontScaleLimit>
            <Panel scoring={scoring} />
            <View style={[layout.row, styles.toolbar]}>
              <Button
                variant="outlined"
                icon="arrow-undo"
                label="Undo"
                disabled={targetId === undefined}
                onPress={() => void scoring.saveEvent({ type: 'void', targetId }).catch(showErrorToast)}
              />
              <View style={[layout.fill, layout.center]}>{status}</View>
              {submitButton}
            </View>
          </FontScaleLimit>
        )}
      </ScrollView>

      <ConsoleSheet scoring={scoring} />
    </>
  );
}

/** The shell of every sport: the score on top, the log in the middle, and the controls within a thumb's reach. */
export function Console(props: ConsoleProps): ReactNode {
  return (
    <>
      <ConsoleScore scoring={props.scoring} />
      <DeferredContent>
        <ConsoleBody {...props} />
      </DeferredContent>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  log: { flex: 1, minHeight: 56, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.separator },
  controls: { flexGrow: 0 },
  controlsContent: { gap: SPACING.inner, paddingTop: SPACING.inner, paddingHorizontal: SPACING.gutter },
  toolbar: { marginTop: SPACING.tight },
}));
