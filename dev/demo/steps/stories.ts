import { storiesApi } from '@homestand/domain/api/stories';
import type { Sport } from '@homestand/domain/sports/sport';
import type { Story } from '@homestand/domain/stories/story';
import type { ApiClient } from '../../backend/ApiClient.ts';
import { drawFloodlitField, drawTrophyScene } from '../drawArtwork.ts';
import type { Demo } from '../loadDemoData.ts';

export async function addStories({ staff, fan, getLeague }: Demo): Promise<void> {
  async function postStory(author: ApiClient, sport: Sport, caption: string, file: Promise<Blob>): Promise<Story> {
    const params = { leagueId: getLeague(sport).league.id };
    return author.call(storiesApi.createStory, { params, body: { caption }, file: await file });
  }

  const [{ id: storyId }] = await Promise.all([
    postStory(staff, 'football', 'Lights on, lines painted. See you tonight.', drawFloodlitField('#f08a4b', '#2e7d32')),
    postStory(fan, 'football', 'First one here. Again.', drawFloodlitField('#7b5fc0', '#1f6f43')),
    postStory(fan, 'baseball', 'Extra innings under the lights', drawFloodlitField('#e4572e', '#4c8c2b')),
    postStory(staff, 'padel', 'Courts are dry, we play', drawFloodlitField('#58a4d6', '#1d4ed8')),
  ]);
  await postStory(staff, 'football', 'Polished and waiting for finals day', drawTrophyScene());
  await fan.call(storiesApi.likeStory, { params: { storyId } });
}
