import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExistingPlayerForm } from '@/components/teamEditing/PlayerForm';
import { TeamEditorScreen } from '@/components/teamEditing/TeamEditorScreen';

export default function EditPlayerRoute(): ReactNode {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  return (
    <TeamEditorScreen title="Edit details">
      {(editor) => <ExistingPlayerForm {...editor} playerId={playerId} />}
    </TeamEditorScreen>
  );
}
