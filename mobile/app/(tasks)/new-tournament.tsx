import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { sportSchema } from '@homestand/domain/sports/sport';
import { FlashForm } from '@/components/flash/FlashForm';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export default function NewTournamentRoute(): ReactNode {
  const { sport } = useLocalSearchParams();
  return (
    <Screen avoidsKeyboard header={<Header title="Flash tournament" />}>
      <FlashForm initialSport={sportSchema.safeParse(sport).data} />
    </Screen>
  );
}
