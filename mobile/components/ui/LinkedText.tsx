import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { splitLinks } from '@homestand/domain/content/post';
import { openExternalUrl } from '@/services/externalLinks';
import { Text, type TextProps } from './Text';

/** Selectable text whose https addresses open outside the app. */
export function LinkedText({
  children,
  variant,
  style,
}: Pick<TextProps, 'variant' | 'style'> & { children: string }): ReactNode {
  return (
    <Text selectable variant={variant} style={style}>
      {splitLinks(children).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            color="blue"
            onPress={() => openExternalUrl(text)}
            style={[style, styles.link]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
