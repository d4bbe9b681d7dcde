import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { stripUsernamePrefix } from '@homestand/domain/users/profile';
import { ProfileList } from '@/components/account/ProfileList';
import { SearchField } from '@/components/forms/SearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/constants/theme';
import { useOpenDirectChat } from '@/hooks/useChannels';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useUserSearch } from '@/hooks/useProfileLists';
import { useCurrentUser } from '@/store/session';
import { ChatSignIn } from './ChatSignIn';

function SearchResults({ prefix }: { prefix: string }): ReactNode {
  const openDirectChat = useOpenDirectChat((path) => router.replace(path));
  return (
    <ProfileList
      query={useUserSearch(prefix)}
      getRowProps={({ username }) => ({ onPress: () => void openDirectChat(username) })}
      emptyState={{
        icon: 'search-outline',
        title: 'Nobody found',
        message: 'Check the spelling, or ask them to choose a username under Account.',
      }}
    />
  );
}

export function UserFinder(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const prefix = useDebouncedValue(stripUsernamePrefix(searchText.trim()));
  if (!useCurrentUser()) return <ChatSignIn />;
  return (
    <>
      <View style={layout.gutter}>
        <SearchField label="Search by @username" value={searchText} onChangeText={setSearchText} />
      </View>
      {prefix === '' ? (
        <EmptyState icon="at" title="Who is it for?" message="Type the start of their username." />
      ) : (
        <SearchResults prefix={prefix} />
      )}
    </>
  );
}
