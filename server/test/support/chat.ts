import { chatApi } from '@homestand/domain/api/chat';
import { usersApi } from '@homestand/domain/api/users';
import { createEmail, createTestLeague } from './leagues.ts';

let usernameCount = 0;

/** Gives the client a unique username and accepted terms, and adds chat helpers to it. */
export async function enablePosting(client, prefix = 'user') {
  const username = `${prefix}_${++usernameCount}`;
  await client.call(usersApi.updateCurrentUser, { body: { username, hasAcceptedTerms: true } });
  return Object.assign(client, {
    username,
    sendMessage: (channelId, text, id) =>
      client.call(chatApi.sendMessage, { params: { channelId }, body: { id, text } }),
    listMessages: (channelId, query) => client.call(chatApi.listMessages, { params: { channelId }, query }),
    listChannels: async () => (await client.call(chatApi.listChannels, {})).channels,
  });
}

export async function createPoster(backend, prefix = 'user') {
  const email = createEmail(prefix);
  return Object.assign(await enablePosting(await backend.signIn(email), prefix), { email });
}

export async function createDirectChat(backend) {
  const sender = await createPoster(backend, 'ana');
  const recipient = await createPoster(backend, 'ben');
  const channel = await sender.call(chatApi.openDirectChannel, { body: { username: recipient.username } });
  return { sender, recipient, channelId: channel.id };
}

/** The chat of team Alpha. `sender` is its captain. */
export async function createTeamChat(backend) {
  const testLeague = await createTestLeague(backend);
  const sender = await enablePosting(await testLeague.addTeamMember('Alpha'), 'ana');
  const recipient = await enablePosting(await testLeague.addTeamMember('Alpha', 'teamMember'), 'ben');
  return { ...testLeague, sender, recipient, channelId: testLeague.teams.Alpha.id };
}
