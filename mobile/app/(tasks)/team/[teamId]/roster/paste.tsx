import type { ReactNode } from 'react';
import { RosterPasteForm } from '@/components/teamEditing/RosterPasteForm';
import { TeamEditorScreen } from '@/components/teamEditing/TeamEditorScreen';

export default function PasteRosterRoute(): ReactNode {
  return <TeamEditorScreen title="Paste a list">{(editor) => <RosterPasteForm {...editor} />}</TeamEditorScreen>;
}
