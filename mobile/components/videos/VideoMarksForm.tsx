import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { videosApi } from '@homestand/domain/api/videos';
import { joinDetails } from '@homestand/domain/common/text';
import type { TimelineEntry } from '@homestand/domain/events/timelineEntry';
import { listPeriodNames, type GameDetail } from '@homestand/domain/games/gameDetail';
import { getSportRules } from '@homestand/domain/sports/registry';
import { formatMomentLabel, getEventSeconds, MOMENT_LEAD_SECONDS } from '@homestand/domain/videos/moments';
import { getVideoTitle, type Video } from '@homestand/domain/videos/video';
import { FormBody } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { VideoMarkRow } from './VideoMarkRow';
import { VideoPlayer } from './VideoPlayer';

interface Preview {
  /** The period's index or the event's id. */
  markKey: number | string;
  startSeconds: number;
  playCount: number;
}

/** Marks where each period starts in a full-game video, and corrects the positions of single events. */
export function VideoMarksForm({ game, video }: { game: GameDetail; video: Video }): ReactNode {
  const periodNames = listPeriodNames(game);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useApiForm({
    schema: videosApi.setVideoMarks.body,
    defaultValues: { periodStartSeconds: video.periodStartSeconds, eventSeconds: video.eventSeconds },
    isEditing: true,
    async onSubmit(body) {
      await sendMutation(videosApi.setVideoMarks, { params: { gameId: game.id, gameVideoId: video.id }, body });
      showToast('Times saved');
      navigateBack();
    },
  });
  const [periodStartSeconds, eventSeconds = {}] = useWatch({
    control: form.control,
    name: ['periodStartSeconds', 'eventSeconds'],
  });
  const { errors, isSubmitted } = form.formState;
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted };

  function markPeriod(periodIndex: number, seconds: number | null): void {
    const starts = periodNames.map((_name, index) =>
      index === periodIndex ? seconds : (periodStartSeconds[index] ?? null),
    );
    form.setValue('periodStartSeconds', starts, changeOptions);
  }

  function correctEvent(eventId: string, seconds: number | undefined): void {
    const { [eventId]: previousSeconds, ...others } = eventSeconds;
    form.setValue('eventSeconds', seconds === undefined ? others : { ...others, [eventId]: seconds }, changeOptions);
  }

  function startCorrection(eventId: string | null): void {
    const entry = game.timeline.find((candidate) => candidate.eventId === eventId);
    if (entry) correctEvent(entry.eventId, getEventSeconds({ periodStartSeconds, eventSeconds }, entry) ?? 0);
  }

  function playMark(markKey: Preview['markKey'], startSeconds: number): void {
    setPreview({ markKey, startSeconds, playCount: (preview?.playCount ?? 0) + 1 });
  }

  /** An unmarked period is searched for from the mark before it. */
  function playPeriod(periodIndex: number): void {
    const marks = periodStartSeconds.slice(0, periodIndex + 1).filter((seconds) => seconds !== null);
    playMark(periodIndex, marks.at(-1) ?? video.startSeconds);
  }

  function renderPlayer(markKey: Preview['markKey']): ReactNode {
    if (preview?.markKey !== markKey) return null;
    const source = { videoId: video.videoId, startSeconds: preview.startSeconds };
    return (
      <VideoPlayer
        key={preview.playCount}
        source={source}
        title={getVideoTitle(video)}
        onClose={() => setPreview(null)}
      />
    );
  }

  function renderCorrection(entry: TimelineEntry): ReactNode {
    const { eventId } = entry;
    const seconds = eventSeconds[eventId];
    if (seconds === undefined) return null;
    return (
      <VideoMarkRow
        key={eventId}
        label={formatMomentLabel(entry)}
        seconds={seconds}
        onChange={(newSeconds) => correctEvent(eventId, newSeconds ?? 0)}
        onPlay={() => playMark(eventId, seconds)}
        onRemove={() => correctEvent(eventId, undefined)}
      >
        {renderPlayer(eventId)}
      </VideoMarkRow>
    );
  }

  return (
    <FormBody form={form} submitLabel="Save">
      {game.status === 'final' && game.timeline.length === 0 && (
        <Notice tone="warning" message="This result has no timeline, so there are no moments to jump to yet." />
      )}
      <Section title={`Start of each ${getSportRules(game.sport).terms.period}`}>
        <Text color="secondary">
          Play the video, find each start (with no game clock, the first recorded play) and type the time that the
          player shows. Events in the timeline then get a play button.
        </Text>
        {periodNames.map((name, index) => (
          <VideoMarkRow
            key={index}
            label={name}
            seconds={periodStartSeconds[index] ?? null}
            error={errors.periodStartSeconds?.[index]?.message}
            onChange={(seconds) => markPeriod(index, seconds)}
            onPlay={() => playPeriod(index)}
          >
            {renderPlayer(index)}
          </VideoMarkRow>
        ))}
      </Section>
      {game.timeline.length > 0 && (
        <Section title="Corrections">
          <Text color="secondary">
            {`If an event opens at the wrong moment, enter its exact time. Playback starts ${MOMENT_LEAD_SECONDS} seconds before it.`}
          </Text>
          {game.timeline.map(renderCorrection)}
          <Button variant="outlined" icon="add" label="Correct an event" onPress={() => setIsPickerOpen(true)} />
          <OptionSheet
            label="Event to correct"
            options={game.timeline
              .filter(({ kind }) => kind !== 'periodEnd')
              .map((entry) => ({
                value: entry.eventId,
                label: formatMomentLabel(entry),
                subtitle: joinDetails([entry.periodLabel, entry.detail]),
              }))}
            value={null}
            onChange={startCorrection}
            isOpen={isPickerOpen}
            onClose={() => setIsPickerOpen(false)}
          />
        </Section>
      )}
    </FormBody>
  );
}
