import type { UseQueryResult } from '@tanstack/react-query';
import { chatApi } from '@homestand/domain/api/chat';
import type { Channel } from '@homestand/domain/chat/channel';
import { getChatPath } from '@homestand/domain/links/paths';
import { hasErrorCode } from '@/services/errorMessages';
import { UNSTORED_META } from '@/services/queryClient';
import { requireProfile } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export function useChannels(): UseQueryResult<{ channels: Channel[] }> {
  return useApiQuery(chatApi.listChannels, {}, { enabled: useCurrentUser() !== null });
}

/** Shows the conversation list's copy until its own response arrives. */
export function useChannel(channelId: string): Channel | undefined {
  const listedChannel = useChannels().data?.channels.find(({ id }) => id === channelId);
  const { data, error } = useApiQuery(
    chatApi.getChannel,
    { params: { channelId } },
    { enabled: useCurrentUser() !== null, staleTime: 0, meta: UNSTORED_META },
  );
  return hasErrorCode(error, 'forbidden') ? undefined : (data ?? listedChannel);
}

/** Returns the function that passes the path of the direct chat with a username to `navigate`. */
export function useOpenDirectChat(navigate: (path: string) => void): (username: string) => Promise<void> {
  const { mutate, isPending } = useApiMutation(chatApi.openDirectChannel, ({ id }) => navigate(getChatPath(id)));
  return async (username) => {
    if (!isPending && (await requireProfile('username'))) mutate({ body: { username } });
  };
}
