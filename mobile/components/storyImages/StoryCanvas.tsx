import type { ComponentType, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sponsor } from '@homestand/domain/content/sponsor';
import type { GameImage, StoryDesign, StoryImage, TableImage } from '@homestand/domain/storyImages/storyImage';
import type { ThemeName } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme';
import { ScoreboardBackdrop, SummaryBackdrop } from './Backdrops';
import { CANVAS_HEIGHT, CANVAS_WIDTH, PALETTE } from './canvas';
import { CanvasFrame } from './CanvasFrame';
import { MinimalGame } from './MinimalGame';
import { ScoreboardGame } from './ScoreboardGame';
import { SummaryGame } from './SummaryGame';
import { MinimalTable, ScoreboardTable, SummaryTable } from './TableDesigns';

interface Design {
  theme: ThemeName;
  Backdrop?: ComponentType<{ image: StoryImage }>;
  Game: ComponentType<{ image: GameImage }>;
  Table: ComponentType<{ image: TableImage }>;
}

const DESIGNS: Record<StoryDesign, Design> = {
  scoreboard: { theme: 'dark', Backdrop: ScoreboardBackdrop, Game: ScoreboardGame, Table: ScoreboardTable },
  summary: { theme: 'dark', Backdrop: SummaryBackdrop, Game: SummaryGame, Table: SummaryTable },
  minimal: { theme: 'light', Game: MinimalGame, Table: MinimalTable },
};

export interface StoryCanvasProps {
  image: StoryImage;
  design: StoryDesign;
  sponsor: Sponsor | undefined;
  ref: Ref<View>;
}

/** The view that is captured: opaque, and kept in the native tree. */
export function StoryCanvas({ image, design, sponsor, ref }: StoryCanvasProps): ReactNode {
  const { theme, Backdrop, Game, Table } = DESIGNS[design];
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.canvas, { backgroundColor: theme === 'dark' ? PALETTE.black : PALETTE.white }]}
    >
      <ThemeContext value={theme}>
        {Backdrop && <Backdrop image={image} />}
        <CanvasFrame image={image} sponsor={sponsor}>
          {image.type === 'game' ? <Game image={image} /> : <Table image={image} />}
        </CanvasFrame>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT, overflow: 'hidden' } });
