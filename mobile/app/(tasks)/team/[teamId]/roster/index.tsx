import type { ReactNode } from 'react';
import { RosterEditor } from '@/components/teamEditing/RosterEditor';
import { TeamEditorScreen } from '@/components/teamEditing/TeamEditorScreen';

export default function RosterRoute(): ReactNode {
  return <TeamEditorScreen title="Edit roster">{(editor) => <RosterEditor {...editor} />}</TeamEditorScreen>;
}
