@import '@fontsource/barlow-condensed/latin-800.css';

body {
  max-width: none;
  overflow: hidden;
}
body > header,
body > footer {
  display: none;
}
/* --unit is one hundredth of the height of the largest 16:9 box that fits the window. */
.board {
  --unit: min(1vh, 0.5625vw);
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  background: var(--page);
  color: var(--primary);
  font-size: calc(4.8 * var(--unit));
  text-align: center;
}
.board small {
  font-size: inherit;
}
#board {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: calc(100 * var(--unit));
}
/* Televisions crop up to 5% at each edge. */
#board > * {
  display: flex;
  justify-content: center;
  padding-inline: 5vw;
}
.board-teams {
  font-size: calc(6.6 * var(--unit));
  gap: calc(12 * var(--unit));
  height: calc(23 * var(--unit));
  padding-top: calc(2 * var(--unit));
  background:
    linear-gradient(#0007, #0000), linear-gradient(105deg, var(--left) 49.85%, #fff 49.9% 50.1%, var(--right) 50.15%);
}
.board-teams > div {
  display: flex;
  align-items: center;
  gap: calc(3 * var(--unit));
  text-align: left;
}
.board-teams > :last-child {
  flex-direction: row-reverse;
  text-align: right;
}
.board-teams h2 {
  font-size: inherit;
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.board-teams > :last-child h2 {
  order: 1;
}
.board-teams strong {
  flex: none;
}
.board-teams .crest {
  width: 2.5em;
  height: 2.5em;
  font-size: calc(6 * var(--unit));
}
.board-teams .logo {
  padding: 0.25em;
}
.board-scores {
  align-items: flex-start;
  margin-block: auto;
}
.digits {
  font:
    800 calc(16 * var(--unit)) / 1 'Barlow Condensed',
    sans-serif;
}
.board-score {
  font-size: calc(44 * var(--unit));
  line-height: calc(44 * var(--unit));
  white-space: nowrap;
}
.board-score.long {
  font-size: calc(33 * var(--unit));
}
.board-status {
  display: grid;
  place-content: center;
  width: calc(46 * var(--unit));
  min-height: calc(46 * var(--unit));
  font-size: calc(6.5 * var(--unit));
}
.board-status > :only-child {
  font-size: calc(10 * var(--unit));
}
.board-status .minor {
  font-size: calc(8 * var(--unit));
}
[data-clock] {
  font-variant-numeric: tabular-nums;
  color: var(--red);
}
.board-line {
  display: flex;
  justify-content: center;
  gap: 0.3em;
  white-space: nowrap;
}
.board-line > * {
  overflow: hidden;
  text-overflow: ellipsis;
}
.board-line > small {
  flex: none;
  max-width: 60%;
}
.board-footer {
  gap: calc(4 * var(--unit));
  padding-bottom: calc(4 * var(--unit));
  font-size: calc(4.4 * var(--unit));
}
#fullscreen {
  position: fixed;
  right: 12px;
  bottom: 12px;
  background: var(--card);
  color: inherit;
  font-size: 1rem;
}
.board:not(:hover) #fullscreen:not(:focus) {
  opacity: 0;
}
:fullscreen #fullscreen {
  display: none;
}
:fullscreen .board {
  cursor: none;
}
