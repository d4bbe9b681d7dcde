import * as Clipboard from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { buildRequest } from '@homestand/domain/api/endpoint';
import { followingApi } from '@homestand/domain/api/following';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet } from '@/components/ui/Sheet';
import type { ColorRole } from '@/constants/theme';
import { resolveApiUrl } from '@/services/apiClient';
import { openExternalUrl } from '@/services/externalLinks';
import { showToast } from '@/services/toasts';

export function TeamCalendarButton({ teamId, color }: { teamId: string; color?: ColorRole }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const feedUrl = resolveApiUrl(buildRequest(followingApi.getTeamCalendar, { params: { teamId } }).url);
  // With https a calendar imports a copy once; with webcal it subscribes.
  const webcalUrl = feedUrl.replace(/^https?/, 'webcal');

  function openSubscription(url: string): void {
    setIsOpen(false);
    openExternalUrl(url);
  }

  async function copyFeedUrl(): Promise<void> {
    await Clipboard.setStringAsync(feedUrl);
    setIsOpen(false);
    showToast('Calendar link copied');
  }

  return (
    <>
      <IconButton icon="calendar-outline" label="Add to calendar" color={color} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add to calendar"
        subtitle="Moved and cancelled games update by themselves, though a calendar can take a day to notice."
      >
        <SeparatedRows>
          {Platform.OS !== 'android' && (
            <ListRow icon="logo-apple" title="Apple Calendar" onPress={() => openSubscription(webcalUrl)} />
          )}
          <ListRow
            icon="logo-google"
            title="Google Calendar"
            onPress={() =>
              openSubscription(`https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`)
            }
          />
          <ListRow
            icon="link-outline"
            title="Copy link"
            subtitle="To subscribe in any other calendar"
            trailing={null}
            onPress={() => void copyFeedUrl()}
          />
        </SeparatedRows>
      </Sheet>
    </>
  );
}
