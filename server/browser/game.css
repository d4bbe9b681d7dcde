.scoreboard,
.poster {
  --backdrop: linear-gradient(#0008, #0001), linear-gradient(100deg, var(--left) 49.9%, var(--right) 50.1%);
}
.stage {
  display: grid;
  gap: 0 12px;
  margin: 0 -12px;
  background: var(--page);
}
.scoreboard {
  display: grid;
  align-content: center;
  margin: 0;
  padding: 0 8px 20px;
  background: var(--backdrop);
  text-align: center;
}
.scoreboard .label {
  justify-content: center;
}
.matchup {
  align-items: start;
}
.matchup a {
  display: grid;
  justify-items: center;
  gap: 4px;
  font-size: min(1rem, 4vw);
  line-height: 1.2;
}
.matchup .winner {
  padding: 2px 8px;
  border-radius: 4px;
  background: var(--page);
  color: var(--primary);
}
.result {
  flex: none;
  min-width: 104px;
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--page);
  color: var(--primary);
  --secondary: var(--tertiary);
}
.result .status {
  width: auto;
  max-width: 120px;
}
.score,
.result .scheduled {
  font-size: clamp(1.75rem, 9vw, 2.75rem);
  line-height: 1.15;
  white-space: nowrap;
}
.hidden-label {
  position: absolute;
  clip-path: inset(50%);
  width: 1px;
  height: 1px;
  overflow: hidden;
}
#player:empty {
  display: none;
}
#player .row {
  padding: 0 12px;
}
#player p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
#player .link {
  padding: 0;
}
iframe,
.poster {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 200px;
  aspect-ratio: 16/9;
  border: 0;
  background: #111 center/cover;
}
.poster::after {
  content: '';
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: #fff url(./play.svg);
}
.panel .poster {
  width: 112px;
  min-height: 0;
  border-radius: 7px;
}
.panel .poster::after {
  width: 34px;
  height: 34px;
}
.time {
  min-width: 36px;
  color: var(--secondary);
}
.booking {
  display: inline-block;
  width: 10px;
  height: 14px;
  margin-right: 4px;
  border-radius: 2px;
  background: #dc2626;
}
.yellowCard {
  background: #facc15;
}

/* The score and a playing video stay on screen. */
@media (min-height: 500px) {
  .playing .stage {
    position: sticky;
    top: 0;
    z-index: 1;
  }
}
@media (max-width: 699px) {
  .stage {
    grid-template-columns: 100%;
  }
  .playing .scoreboard {
    padding: 6px;
  }
  .playing .scoreboard :is(.label, a small) {
    display: none;
  }
  .playing .matchup .crest {
    --size: 32px !important;
  }
  .playing .matchup .crest + b {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .playing .score {
    font-size: 1.5rem;
  }
  .playing .result .status > * {
    display: inline;
  }
}
@media (min-width: 700px) {
  .stage {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    margin: 0;
  }
  #player {
    overflow: hidden;
    border-radius: 8px;
    background: var(--card);
  }
}
.period {
  padding: 10px 0 6px;
  color: var(--secondary);
  font-weight: 400;
}

/* A long line score has room for crests and no names. */
@media (max-width: 560px) {
  #details tr:has(> :nth-child(7)) .fill {
    position: absolute;
    opacity: 0;
  }
  #details tr:has(> :nth-child(7)) > * + * {
    width: auto;
    min-width: 18px;
    padding-inline: 2px;
  }
}
