import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Footer } from '@/components/forms/FormBody';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { CAMERA_DENIED_MESSAGE, type ImagePicker } from '@/hooks/useImagePicker';
import { usePrintSheet } from '@/hooks/usePrintSheet';
import { SheetIllustration } from './SheetIllustration';

export function SheetSource({ game, picker }: { game: Game; picker: ImagePicker }): ReactNode {
  const { openPicker, isPending, isCameraDenied, errorMessage } = picker;
  const printSheet = usePrintSheet(game);
  const isReadable = getSportRules(game.sport).sheet !== undefined;
  return (
    <>
      <ScreenScrollView>
        <View style={{ height: useWindowDimensions().height * 0.24 }}>
          <SheetIllustration game={game} />
        </View>
        <View>
          <Text role="heading" variant="title" align="center">
            Photograph the score sheet
          </Text>
          <Text color="secondary" align="center">
            {formatMatchup(game)}
          </Text>
        </View>
        <SeparatedRows>
          <ListRow icon="scan-outline" title="Get the whole page in" subtitle="Lay it flat, in good light" />
          <ListRow
            icon="checkmark-circle-outline"
            title={isReadable ? 'You check what was read' : 'You type the result beside it'}
            subtitle="Nothing changes until you confirm"
          />
          {isReadable && (
            <ListRow
              icon="print-outline"
              title="Print the Homestand sheet"
              subtitle="It reads best. Your league's own can work too"
              onPress={printSheet}
            />
          )}
        </SeparatedRows>
      </ScreenScrollView>
      <Footer>
        {isCameraDenied && <Notice tone="warning" message={CAMERA_DENIED_MESSAGE} />}
        {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
        <AdaptiveColumns>
          <Button
            label="Library"
            icon="images-outline"
            variant={isCameraDenied ? 'primary' : 'outlined'}
            disabled={isPending}
            onPress={() => openPicker('library')}
          />
          <Button
            label="Camera"
            icon="camera-outline"
            variant={isCameraDenied ? 'outlined' : 'primary'}
            disabled={isPending}
            onPress={() => openPicker('camera')}
          />
        </AdaptiveColumns>
      </Footer>
    </>
  );
}
