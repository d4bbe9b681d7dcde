import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatVideoTime, maskVideoTime, parseVideoTime } from '@homestand/domain/videos/videoTime';
import { FieldError } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';

interface VideoMarkRowProps {
  label: string;
  seconds: number | null;
  error?: string;
  onChange: (seconds: number | null) => void;
  onPlay: () => void;
  onRemove?: () => void;
  /** The player, while this mark is being checked. */
  children: ReactNode;
}

/** One position in a video, typed on a numeric keypad, with a button that plays the video from there. */
export function VideoMarkRow({
  label,
  seconds,
  error,
  onChange,
  onPlay,
  onRemove,
  children,
}: VideoMarkRowProps): ReactNode {
  // The typed text is kept while the field has focus: "1:75" may be on its way to "17:50".
  const [draft, setDraft] = useState<string | null>(null);

  function changeText(text: string): void {
    const maskedText = maskVideoTime(text);
    setDraft(maskedText);
    onChange(parseVideoTime(maskedText));
  }

  return (
    <View style={styles.mark}>
      <View style={layout.tightRow}>
        {onRemove && (
          <IconButton
            icon="close-circle-outline"
            color="red"
            label={`Remove correction of ${label}`}
            onPress={onRemove}
          />
        )}
        <Text variant="row" numberOfLines={2} style={layout.fill}>
          {label}
        </Text>
        <Input
          label={`Time of ${label}`}
          value={draft ?? (seconds === null ? '' : formatVideoTime(seconds))}
          placeholder="mm:ss"
          inputMode="numeric"
          selectTextOnFocus
          isInvalid={Boolean(error)}
          onChangeText={changeText}
          onBlur={() => setDraft(null)}
          style={styles.input}
        />
        <IconButton icon="play-circle" size={32} label={`Play from ${label}`} onPress={onPlay} />
      </View>
      <FieldError message={error} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { gap: SPACING.inner },
  input: { width: 100, paddingHorizontal: SPACING.tight, textAlign: 'center' },
});
