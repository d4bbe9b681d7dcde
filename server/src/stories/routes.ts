import sql from 'sql-template-tag';
import { storiesApi } from '@homestand/domain/api/stories';
import {
  allowOptionalSession,
  allowSignedIn,
  allowSignedInViewers,
  allowViewersWithOptionalSession,
} from '../access/policies.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { findImage } from '../images/queries.ts';
import { consumeUploadLimit, createImageResponse } from '../images/service.ts';
import { requireProfile } from '../users/profiles.ts';
import { deleteLike, deleteStories, findImageReference, insertLike } from './queries.ts';
import { createStory, getStory, getStoryFeed } from './service.ts';

export const STORIES_PER_ACCOUNT: RateLimit = { name: 'stories from one account', maxCount: 20, windowMinutes: 60 };

export const storyRoutes: Route[] = [
  defineRoute(storiesApi.listStories, allowViewersWithOptionalSession, ({ scope, userId, query }, context) =>
    getStoryFeed(context, scope, userId, query.sport),
  ),
  defineRoute(storiesApi.createStory, allowSignedInViewers, async (input, context) => {
    const { session, scope, body, file } = input;
    await requireProfile(context, session.userId, 'posting');
    await context.rateLimiter.consume(STORIES_PER_ACCOUNT, session.userId);
    await consumeUploadLimit(context, input);
    return createStory(context, scope, { ...body, file, authorId: session.userId });
  }),
  defineRoute(storiesApi.getStoryImage, allowOptionalSession, async ({ userId, params, query }, context) => {
    const { database, clock, settings } = context;
    const now = clock.now();
    const reference = await findImageReference(database, params.storyId, userId, settings.operatorEmails);
    const image = reference && (await findImage(database, reference.url, query.size, now));
    if (!image) throw createNotFoundError('Story');
    return createImageResponse({ ...image, isPrivate: reference.isPrivate }, now);
  }),
  defineRoute(storiesApi.deleteStory, allowSignedIn, async ({ session, params }, { database }) => {
    const storyCount = await deleteStories(database, sql`id = ${params.storyId} AND author_id = ${session.userId}`);
    if (storyCount === 0) throw createNotFoundError('Story');
  }),
  defineRoute(storiesApi.likeStory, allowSignedIn, async ({ session, params }, context) => {
    await requireProfile(context, session.userId, 'username');
    const story = await getStory(context, session.userId, params.storyId);
    await insertLike(context.database, story.id, session.userId);
  }),
  defineRoute(storiesApi.unlikeStory, allowSignedIn, ({ session, params }, { database }) =>
    deleteLike(database, params.storyId, session.userId),
  ),
];
