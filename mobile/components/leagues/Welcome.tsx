import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountButton } from '@/components/account/AccountButton';
import { SportPicker } from '@/components/sports/SportPicker';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { layout, SPACING } from '@/constants/theme';

export function Welcome(): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  return (
    <ScreenScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <View style={styles.titleRow}>
        <Wordmark height={44} />
        <AccountButton />
      </View>
      <View>
        <Text role="heading" variant="heading">
          Pick your sport
        </Text>
        <Text color="secondary">Live scores, standings and schedules for your league.</Text>
      </View>
      <SportPicker onSelect={(sport) => router.push(`/leagues?sport=${sport}`)} />
      <View style={layout.row}>
        <Button label="Search all leagues" onPress={() => router.push('/leagues')} style={styles.button} />
        <Button
          variant="outlined"
          label="Create a league"
          onPress={() => router.push('/new-league')}
          style={styles.button}
        />
      </View>
      <View style={layout.row}>
        <Button
          variant="text"
          icon="people-outline"
          label="Pickup groups"
          onPress={() => router.push('/pickup')}
          style={styles.button}
        />
        <Button
          variant="text"
          icon="shirt-outline"
          label="My team"
          onPress={() => router.push('/my-team')}
          style={styles.button}
        />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gutter },
  button: { flexGrow: 1, flexShrink: 1 },
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: SPACING.tight,
    marginRight: -SPACING.inner,
  },
});
