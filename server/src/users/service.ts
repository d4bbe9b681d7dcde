import type { User } from '@homestand/domain/users/user';
import type { ServerContext } from '../context.ts';
import { getUserRow } from './queries.ts';

export async function getUser({ database, settings }: ServerContext, userId: string): Promise<User> {
  const user = await getUserRow(database, userId);
  return { ...user, isOperator: settings.operatorEmails.includes(user.email) };
}
