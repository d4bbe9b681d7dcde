import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import type { GroupPlayer, PickupGroup } from '@homestand/domain/pickup/group';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet } from '@/components/ui/Sheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useIsOrganiser, useOwnPlayer } from '@/hooks/usePickup';
import { sendMutation } from '@/services/mutations';
import { openPlayer } from '@/services/navigation';
import { showErrorToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';
import { GuestNameForm, NewGuestSheet } from './GuestForms';
import { JoinCodeCard } from './JoinCodeCard';
import { MergeGuestSheet } from './MergeGuestSheet';

const SECTION_TITLES = { organiser: 'Organisers', member: 'Members', guest: 'Guests' };

function PlayerActions({
  groupId,
  player,
  onDone,
  onMerge,
}: {
  groupId: string;
  player: GroupPlayer;
  onDone: () => void;
  onMerge: () => void;
}): ReactNode {
  const params = { leagueId: groupId, playerId: player.id };
  const isSelf = useCurrentUser()?.id === player.userId;
  const role = player.role === 'organiser' ? 'member' : 'organiser';

  function changeRole(): void {
    onDone();
    sendMutation(pickupGroupsApi.setRole, { params, body: { role } }).catch(showErrorToast);
  }

  async function confirmRemoval(): Promise<void> {
    onDone();
    const codeEffect = player.role === 'guest' ? '' : " The group's code changes, so they can't rejoin with it.";
    const message = `They come off the coming dates. Their results and payments stay.${codeEffect}`;
    if (
      await requestConfirmation({
        title: `Remove ${player.name}?`,
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
      })
    ) {
      await sendMutation(pickupGroupsApi.removePlayer, { params }).catch(showErrorToast);
    }
  }

  return (
    <View>
      {player.role === 'guest' ? (
        <>
          <GuestNameForm
            name={player.name}
            submitLabel="Save name"
            onSubmit={(body) => sendMutation(pickupGroupsApi.renameGuest, { params, body }).then(onDone)}
          />
          <ListRow
            icon="git-merge-outline"
            title="They've joined the group"
            subtitle="Give this guest's record to their account"
            onPress={onMerge}
          />
        </>
      ) : (
        <ListRow
          icon="key-outline"
          title={role === 'organiser' ? 'Make co-organiser' : 'Remove organiser role'}
          subtitle="Organisers can change everything in the group"
          trailing={null}
          onPress={changeRole}
        />
      )}
      {!isSelf && (
        <ListRow
          icon="remove-circle-outline"
          color="red"
          title="Remove from group"
          trailing={null}
          onPress={() => void confirmRemoval()}
        />
      )}
    </View>
  );
}

export function GroupMembers({ group }: { group: PickupGroup }): ReactNode {
  const ownPlayer = useOwnPlayer(group);
  const isOrganiser = useIsOrganiser(group);
  const [selectedPlayer, setSelectedPlayer] = useState<GroupPlayer>();
  const [openSheetName, setOpenSheetName] = useState<'player' | 'guest' | 'merge'>();
  const leaving = useApiMutation(pickupGroupsApi.leaveGroup, () => router.dismissTo('/pickup'));
  const closeSheet = (): void => setOpenSheetName(undefined);

  function selectPlayer(player: GroupPlayer): void {
    setSelectedPlayer(player);
    setOpenSheetName('player');
  }

  async function confirmLeaving(): Promise<void> {
    const message = 'You come off the coming dates, and need the code to come back. Your results and payments stay.';
    if (
      await requestConfirmation({ title: `Leave ${group.name}?`, message, confirmLabel: 'Leave', isDestructive: true })
    )
      leaving.mutate({ params: { leagueId: group.id } });
  }

  return (
    <ScreenScrollView>
      {!group.isArchived && <JoinCodeCard group={group} canChange={isOrganiser} />}
      {isOrganiser && (
        <Button
          variant="outlined"
          icon="person-add-outline"
          label="Add a guest"
          onPress={() => setOpenSheetName('guest')}
        />
      )}
      {Object.entries(SECTION_TITLES).map(([role, title]) => {
        const players = group.players.filter((player) => player.role === role);
        return (
          players.length > 0 && (
            <Section key={role} title={title} detail={String(players.length)}>
              <SeparatedRows role="group" aria-label={title}>
                {players.map((player) => (
                  <ListRow
                    key={player.id}
                    leading={<Avatar person={player} size={36} />}
                    title={player.name}
                    subtitle={player === ownPlayer ? 'You' : null}
                    onPress={() => openPlayer(player.id)}
                    control={
                      isOrganiser && (
                        <IconButton
                          icon="ellipsis-horizontal"
                          label={`Manage ${player.name}`}
                          onPress={() => selectPlayer(player)}
                        />
                      )
                    }
                  />
                ))}
              </SeparatedRows>
            </Section>
          )
        );
      })}
      <Button
        variant="destructiveText"
        label="Leave group"
        isLoading={leaving.isPending}
        onPress={() => void confirmLeaving()}
      />
      <NewGuestSheet groupId={group.id} isOpen={openSheetName === 'guest'} onClose={closeSheet} />
      <Sheet isOpen={openSheetName === 'player'} onClose={closeSheet} title={selectedPlayer?.name ?? ''}>
        {selectedPlayer && (
          <PlayerActions
            key={selectedPlayer.id}
            groupId={group.id}
            player={group.players.find(({ id }) => id === selectedPlayer.id) ?? selectedPlayer}
            onDone={closeSheet}
            onMerge={() => setOpenSheetName('merge')}
          />
        )}
      </Sheet>
      {selectedPlayer && (
        <MergeGuestSheet group={group} guest={selectedPlayer} isOpen={openSheetName === 'merge'} onClose={closeSheet} />
      )}
    </ScreenScrollView>
  );
}
