nav {
  display: flex;
  gap: 4px;
  overflow-x: auto;
  white-space: nowrap;
}
nav a {
  flex: none;
  padding: 0 14px;
  color: var(--secondary);
}
.tabs {
  text-transform: uppercase;
}
.tabs a {
  padding: 0 min(14px, 2.2vw);
}
.tabs [aria-current='true'] {
  box-shadow: inset 0 -2px;
  color: var(--primary);
}
.shortcuts a {
  flex: 1;
  justify-content: center;
  border-radius: 8px;
  background: var(--card);
  color: inherit;
}
.pills {
  flex-wrap: wrap;
}
.pills [aria-current='true'] {
  border-radius: 22px;
  background: var(--primary);
  color: var(--page);
}
.games {
  gap: 12px;
}
.game .row {
  min-height: 36px;
}
.game p + p {
  margin-top: 4px;
}
.game > small {
  margin-top: 4px;
}
.value {
  flex: none;
  font-size: 1.25rem;
}
.code {
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: 0.2em;
}
.lost {
  color: var(--tertiary);
}
.status {
  flex: none;
  width: 72px;
  text-align: center;
}
.status > b {
  display: block;
}
.game .status {
  margin-right: -12px;
  border-left: 1px solid var(--separator);
}
.live {
  color: var(--red);
}
.postponed {
  color: var(--orange);
}
.rank {
  flex: none;
  min-width: 22px;
  text-align: center;
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(84px, 1fr));
  gap: 12px 4px;
  text-align: center;
}
.table {
  overflow-x: auto;
  padding: 0;
}
table {
  width: 100%;
  border-spacing: 0;
  font-size: 0.875rem;
  text-align: center;
}
th {
  font-weight: 400;
}
td,
thead th {
  width: 6%;
  min-width: 30px;
  padding: 8px 4px;
  white-space: nowrap;
}
tbody tr > * {
  border-top: 1px solid var(--separator);
}
tr > :first-child {
  position: sticky;
  left: 0;
  width: auto;
  padding: 0 8px;
  background: var(--page);
  text-align: left;
  box-shadow: inset 4px 0 var(--zone, #0000);
}
th .fill {
  min-width: 96px;
  padding: 4px 0;
  line-height: 1.2;
}
abbr {
  color: var(--secondary);
  text-decoration: none;
  text-transform: uppercase;
}
.strong {
  font-weight: 700;
}
.step {
  justify-content: center;
  width: 60px;
}
.zone {
  padding-left: 8px;
  border-left: 4px solid var(--zone);
}
