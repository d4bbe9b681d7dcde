import { chatApi } from '@homestand/domain/api/chat';
import { reportsApi } from '@homestand/domain/api/reports';
import { usersApi } from '@homestand/domain/api/users';
import type { Message } from '@homestand/domain/chat/channel';
import { getItemAt } from '@homestand/domain/common/collections';
import type { ApiClient } from '../../backend/ApiClient.ts';
import { TEST_LOGINS } from '../../testLogins.ts';
import type { Demo } from '../loadDemoData.ts';
import { MEMBER_EMAILS } from './teams.ts';

type MessageInput = [sender: ApiClient, text: string];

/** Returns the last message. */
async function sendMessages(channelId: string, inputs: MessageInput[]): Promise<Message> {
  const params = { channelId };
  const messages = [];
  for (const [sender, text] of inputs) {
    const message = await sender.call(chatApi.sendMessage, { params, body: { text } });
    await sender.call(chatApi.updateChannelState, { params, body: { readUntil: message.sentAt } });
    messages.push(message);
  }
  return getItemAt(messages, inputs.length - 1);
}

async function sendDirectMessages(username: string, inputs: MessageInput[]): Promise<Message> {
  const [firstSender] = getItemAt(inputs, 0);
  return sendMessages((await firstSender.call(chatApi.openDirectChannel, { body: { username } })).id, inputs);
}

/** The captain's team chat, direct chats for every login, one report for staff and one for the operator. */
export async function addChats({ backend, staff, fan }: Demo): Promise<void> {
  const [captain, idris, tomas] = await Promise.all([
    backend.signIn(TEST_LOGINS.captain),
    backend.signIn(MEMBER_EMAILS.idris),
    backend.signIn(MEMBER_EMAILS.tomas),
  ]);
  const teamId = getItemAt((await captain.call(usersApi.getCurrentUser, {})).teamIds, 0);

  const advertisement = await sendMessages(teamId, [
    [captain, 'Good win last week, everyone.'],
    [tomas, 'My cousin sells boots at half price. Pay me up front and they should arrive by spring.'],
  ]);
  await sendMessages(teamId, [
    [captain, 'Meet at the clubhouse 45 minutes before kick-off. We are in the blue kit.'],
    [captain, 'Who can drive?'],
    [idris, 'I can take three from the station'],
    [tomas, 'Save me a seat'],
    [tomas, "I'll bring the bibs and the spare ball."],
  ]);
  await idris.call(reportsApi.createReport, { body: { messageId: advertisement.id, reason: 'Spam or scam' } });

  await sendDirectMessages('marta_ibanez', [
    [captain, 'Hi Marta, could we start half an hour later next week?'],
    [staff, "If the other captain agrees, yes. I'll move it tonight."],
  ]);
  await sendDirectMessages('callum_reid', [
    [fan, 'Are you still looking for a keeper?'],
    [captain, 'We are! Come along to training on Thursday at seven.'],
  ]);
  const insult = await sendDirectMessages('sam_whitlock', [[tomas, "Don't bother coming, nobody wants you there."]]);
  await fan.call(reportsApi.createReport, { body: { messageId: insult.id, reason: 'Harassment or bullying' } });
}
