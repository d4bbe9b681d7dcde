import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LEGAL_LINKS } from '@homestand/domain/api/legalPages';
import { Button } from '@/components/ui/Button';
import { layout } from '@/constants/theme';
import { resolveApiUrl } from '@/services/apiClient';
import { openExternalUrl } from '@/services/externalLinks';

export function LegalLinks(): ReactNode {
  return (
    <View style={layout.tightRow}>
      {LEGAL_LINKS.map(({ label, path }) => (
        <Button
          key={path}
          role="link"
          variant="text"
          label={label}
          onPress={() => openExternalUrl(resolveApiUrl(path))}
          style={layout.fill}
        />
      ))}
    </View>
  );
}
