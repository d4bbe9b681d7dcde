import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortenFirstName } from '@homestand/domain/common/personNames';
import { Text, type TextProps } from '@/components/ui/Text';

/** This many characters fit two lines of the narrowest card. */
const MAX_FULL_NAME_LENGTH = 26;

/** Two lines: the name over the academy, or the name alone when it needs both. */
export function CompetitorName({
  name,
  academyName,
  isNarrow,
  ...textProps
}: TextProps & { name: string; academyName: string; isNarrow: boolean }): ReactNode {
  const [nameHeight, setNameHeight] = useState(0);
  const [lineHeight, setLineHeight] = useState(Infinity);
  return (
    <View>
      <View onLayout={({ nativeEvent }) => setNameHeight(nativeEvent.layout.height)}>
        <Text numberOfLines={2} {...textProps}>
          {isNarrow ? shortenFirstName(name, MAX_FULL_NAME_LENGTH) : name}
        </Text>
      </View>
      <View
        onLayout={({ nativeEvent }) => setLineHeight(nativeEvent.layout.height)}
        style={nameHeight > lineHeight * 1.5 && styles.hidden}
      >
        <Text variant="caption" color="tertiary" numberOfLines={1}>
          {academyName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', left: 0, right: 0, opacity: 0 } });
