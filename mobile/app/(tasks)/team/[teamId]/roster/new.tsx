import type { ReactNode } from 'react';
import { PlayerForm } from '@/components/teamEditing/PlayerForm';
import { TeamEditorScreen } from '@/components/teamEditing/TeamEditorScreen';

export default function NewPlayerRoute(): ReactNode {
  return <TeamEditorScreen title="Add to roster">{(editor) => <PlayerForm {...editor} />}</TeamEditorScreen>;
}
