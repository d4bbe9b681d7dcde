import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Card } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import type { ImportController, ImportDraft } from '@/hooks/useImport';
import type { ImportProfile } from './importProfile';

export interface StepProps {
  controller: ImportController;
  profile: ImportProfile;
  draft: ImportDraft;
}

interface ImportStepProps {
  controller: ImportController;
  action: ComponentProps<typeof Button>;
  children: ReactNode;
}

/** The frame of each step: the chosen file, scrolling content, and the main action with its failure. */
export function ImportStep({
  controller: { draft, errorMessage, isPending, clearFile },
  action,
  children,
}: ImportStepProps): ReactNode {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.sections, styles.content]}>
        {draft && (
          <Card style={styles.file}>
            <ListRow
              icon="document-text-outline"
              title={draft.file.name}
              control={<Button variant="text" label="Change" aria-label="Change file" onPress={clearFile} />}
            />
          </Card>
        )}
        {children}
      </ScrollView>
      <Footer>
        {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
        <Button {...action} isLoading={isPending} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter },
  file: { paddingVertical: 0, paddingRight: 0 },
});
