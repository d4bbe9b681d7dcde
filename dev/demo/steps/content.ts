import { DateTime } from 'luxon';
import { paymentDueApi } from '@homestand/domain/api/paymentDue';
import { platformPostsApi, postImageApi, postsApi } from '@homestand/domain/api/posts';
import { sponsorImageApi, sponsorsApi } from '@homestand/domain/api/sponsors';
import { TEST_LOGINS } from '../../testLogins.ts';
import { drawSponsorBanner, drawTrophyScene, type BannerDesign } from '../drawArtwork.ts';
import type { Demo } from '../loadDemoData.ts';

const SPONSORS: BannerDesign[] = [
  {
    name: 'Voltwick Electric',
    slogan: 'Keeping the floodlights on',
    color: '#14213d',
    accentColor: '#fcca46',
    emblem: 'M6-19L-12 4h10l-4 15L12-5H2z',
  },
  {
    name: 'Tidewell Physio',
    slogan: 'Back in the game sooner',
    color: '#0b5351',
    accentColor: '#a7e8d3',
    emblem: 'M-6-17H6v11h11V6H6v11H-6V6h-11V-6h11z',
  },
];

const FINALS_POST = {
  title: 'Finals day is set: one venue, every division',
  body: 'The season ends with all the finals back to back, followed by the trophy presentation and a barbecue.\n\nEntry is free, and families are welcome. We still need six volunteers for the gate and the scorers’ table. Sign up at https://example.com/volunteer.',
  pinned: true,
};

const OLDER_POSTS = [
  {
    title: 'Roster changes close at the end of the month',
    body: 'Captains can add names from their team page until then. After that, every change needs the committee’s approval.',
  },
  {
    title: 'Watch: the season so far',
    body: 'Six weeks in, and the top of the table is closer than ever.',
    videoUrl: 'https://youtu.be/aqz-KE-bpKQ',
  },
];

/** The first league has both sponsors, and each other league has one. */
export async function addSponsors({ staff, leagues }: Demo): Promise<void> {
  for (const [sponsorIndex, design] of SPONSORS.entries()) {
    const file = await drawSponsorBanner(design);
    const sponsoredLeagues = leagues.filter(
      (_league, index) => index === 0 || index % SPONSORS.length === sponsorIndex,
    );
    await Promise.all(
      sponsoredLeagues.map(async ({ league: { id: leagueId } }) => {
        const body = { name: design.name, linkUrl: 'https://example.com' };
        const { id } = await staff.call(sponsorsApi.createSponsor, { params: { leagueId }, body });
        await staff.call(sponsorImageApi.uploadImage, { params: { leagueId, sponsorId: id }, file });
      }),
    );
  }
}

export async function addPosts({ backend, staff, leagues, getLeague }: Demo): Promise<void> {
  const operator = await backend.signIn(TEST_LOGINS.operator);
  await operator.call(platformPostsApi.createPost, {
    body: {
      title: 'Put any game on the big screen',
      body: 'Open a game and tap Board mode to show its score and clock on a TV in the clubhouse.',
    },
  });
  const file = await drawTrophyScene();
  await Promise.all(
    leagues.map(async ({ league: { id: leagueId } }) => {
      for (const body of OLDER_POSTS) await staff.call(postsApi.createPost, { params: { leagueId }, body });
      const { id } = await staff.call(postsApi.createPost, { params: { leagueId }, body: FINALS_POST });
      await staff.call(postImageApi.uploadImage, { params: { leagueId, postId: id }, file });
    }),
  );
  await staff.call(postsApi.setContentSettings, {
    params: { leagueId: getLeague('padel').league.id },
    body: { ownContentOnly: true },
  });
}

export async function addPaymentDue({ staff, getLeague }: Demo): Promise<void> {
  const { id: leagueId, timeZone } = getLeague('football').league;
  await staff.call(paymentDueApi.updateSettings, {
    params: { leagueId },
    body: {
      chargesForApp: true,
      paymentDueAt: DateTime.now().setZone(timeZone).plus({ days: 3 }).toISODate(),
      paymentNote: '£25 per team. Pay the treasurer on matchday.',
    },
  });
}
