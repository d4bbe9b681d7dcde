@import './shell.css';
@import './lists.css';
@import './game.css';
@import './sponsors.css';
@import './document.css';
