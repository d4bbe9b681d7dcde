import type { ReactNode } from 'react';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { getBoardPath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShareLink } from '@/hooks/useShareLink';
import { createShareUrl } from '@/services/links';

export function MirroringSheet({ game, ...sheet }: Pick<SheetProps, 'isOpen' | 'onClose'> & { game: Game }): ReactNode {
  const shareLink = useShareLink();
  const hasPublicPage = !game.pickupGroupId;
  const url = createShareUrl(getBoardPath(game.id));
  // The full address is too long for a TV's remote control. The home page lists leagues, but no standalone teams.
  const shortcutText = game.teamId
    ? ''
    : `, or find the ${getSportRules(game.sport).terms.game} at ${new URL(url).host} and choose Board mode`;
  return (
    <Sheet {...sheet} title="Show on a TV">
      <SeparatedRows>
        <ListRow
          icon="logo-apple"
          title="AirPlay, from an iPhone or iPad"
          subtitle="Join the TV's Wi-Fi, open Control Centre, tap Screen Mirroring and choose the TV."
        />
        <ListRow
          icon="logo-android"
          title="Chromecast, from Android"
          subtitle="Join the TV's Wi-Fi, swipe down from the top, tap Screen Cast or Smart View and choose the TV."
        />
        {hasPublicPage && (
          <ListRow
            icon="laptop-outline"
            title="Any TV or laptop with a browser"
            subtitle={`Open this address there${shortcutText}. Your phone stays free for scoring. An iPhone can't mirror to a Chromecast, so cast from a laptop.`}
          />
        )}
      </SeparatedRows>
      {hasPublicPage && (
        <>
          <Text selectable color="secondary" align="center">
            {url}
          </Text>
          <Button
            icon="share-outline"
            label="Share the address"
            onPress={() => shareLink(`Live board: ${formatMatchup(game)}`, url)}
          />
        </>
      )}
    </Sheet>
  );
}
