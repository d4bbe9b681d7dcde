@import '@fontsource/oswald/400.css';
@import '@fontsource/oswald/700.css';
@import './shell.css';
@import './lists.css';
@import './game.css';
@import './sponsors.css';
@import './document.css';
