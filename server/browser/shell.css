/* The colour variables come from the app's palette: see buildPageAssets.ts. */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  max-width: 960px;
  margin: auto;
  background: var(--page);
  color: var(--primary);
  font:
    1rem/1.36 Oswald,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
.stack,
section {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}
section {
  gap: 8px;
}
main {
  flex: 1;
  padding: 0 12px;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  text-transform: uppercase;
}
h2 {
  font-size: 1.25rem;
}
a {
  color: inherit;
  text-decoration: none;
}
a:hover,
a:active,
button:active {
  opacity: 0.75;
}
small {
  display: block;
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
ul {
  padding-left: 20px;
}
footer {
  padding: 32px 12px 20px;
  text-align: center;
}
footer .row {
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 8px;
}
#offline {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  padding: 4px;
  text-align: center;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
a.row {
  min-width: 44px;
}
.fill {
  flex: 1;
  min-width: 0;
}
.center {
  text-align: center;
}
.label {
  font-size: 0.75rem;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
.bar {
  justify-content: space-between;
  min-height: 60px;
  padding: 8px 12px;
}
.wordmark {
  width: 128px;
  height: 32px;
  background: var(--primary);
  mask:
    url(./brand/mark.svg) left/contain no-repeat,
    url(./brand/lettering.svg) right bottom/98px no-repeat;
}
.button {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--primary);
  border-radius: 12px;
  font: inherit;
  cursor: pointer;
}
.primary,
#offline {
  background: var(--primary);
  color: var(--page);
}
.link {
  color: var(--blue);
}
.card,
.panel {
  padding: 8px 12px;
  border-radius: 8px;
}
.card {
  background: var(--card);
}
.panel {
  padding-block: 0;
  border: 1px solid var(--separator);
}
.panel > * + * {
  border-top: 1px solid var(--separator);
}
.panel > .row {
  padding: 6px 0;
}
.crest {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size);
  height: var(--size);
  border-radius: 50%;
  background: #fff;
  color: #fff;
  font-size: max(11px, var(--size) * 0.4);
  box-shadow: 0 0 0 0.5px var(--separator);
  object-fit: contain;
}
.logo {
  padding: calc(var(--size) * 0.1);
}
.hero {
  gap: 12px;
  margin: 0 -12px;
  padding: 20px 12px;
  background: linear-gradient(#0007, #0000), var(--color);
  color: #fff;
  --secondary: #fff;
}
.hero .crest {
  box-shadow: 0 0 0 2px #fff;
}
.message {
  align-items: center;
  gap: 12px;
  max-width: 24rem;
  margin: 10vh auto 0;
  text-align: center;
}
.message .card {
  align-self: stretch;
  text-align: left;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: 20px;
}
@media (min-width: 700px) {
  .hero {
    margin: 0;
    padding: 24px 20px;
    border-radius: 8px;
  }
}
