import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatTeamCompetition, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import { TeamChatButton } from '@/components/chat/ChatButtons';
import { Header } from '@/components/navigation/Header';
import { Text } from '@/components/ui/Text';
import { layout, MAX_WIDTHS, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { Crest } from './Crest';

const COMPACT_WINDOW_HEIGHT = 700;
const MAX_LARGE_NAME_LENGTH = 36;
const SHADE_COLORS = ['rgba(0, 0, 0, 0.35)', 'rgba(0, 0, 0, 0)'] as const;

/** The navigation bar and the team's identity, on the team's colour. */
export function TeamHeader({ team, actions }: { team: TeamDetail; actions: ReactNode }): ReactNode {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const [longNameVariant, nameVariant] = isCompact
    ? (['rowStrong', 'title'] as const)
    : (['title', 'largeTitle'] as const);
  return (
    <View style={[styles.header, { backgroundColor: team.color }]}>
      <View style={styles.watermark}>
        <Crest owner={team} size={200} />
      </View>
      <Header
        title={null}
        actions={actions}
        background={<LinearGradient colors={SHADE_COLORS} style={StyleSheet.absoluteFill} />}
      />
      <View style={styles.content}>
        <View style={[layout.row, styles.identity]}>
          <View style={styles.crestRing}>
            <Crest owner={team} size={isCompact ? 40 : 64} />
          </View>
          <View style={layout.fill}>
            <Text
              role="heading"
              variant={team.name.length > MAX_LARGE_NAME_LENGTH ? longNameVariant : nameVariant}
              color="white"
              maxFontSizeMultiplier={1.3}
            >
              {team.name}
            </Text>
            <Text variant={isCompact ? 'caption' : 'body'} color="white" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {formatTeamCompetition(team)}
            </Text>
          </View>
          <TeamChatButton teamId={team.id} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { overflow: 'hidden' },
  watermark: { position: 'absolute', right: -40, bottom: -50, opacity: 0.08 },
  content: { width: '100%', maxWidth: MAX_WIDTHS.wide, alignSelf: 'center' },
  identity: {
    gap: SPACING.gutter,
    marginTop: -SPACING.inner,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
  crestRing: { borderWidth: 2, borderColor: colors.white, borderRadius: RADII.full },
}));
