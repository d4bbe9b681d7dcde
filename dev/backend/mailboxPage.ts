import express, { type Express } from 'express';
import type { ReceivedMail } from './mailbox.ts';

const MAX_SHOWN_MESSAGES = 50;
const REFRESH_INTERVAL_SECONDS = 5;

function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderMail({ to, subject, text }: ReceivedMail): string {
  return `<article><small>To ${escapeHtml(to)}</small><h2>${escapeHtml(subject)}</h2><p>${escapeHtml(text.trim())}</p></article>`;
}

function renderPage(messages: readonly ReceivedMail[]): string {
  const articles = messages.slice(-MAX_SHOWN_MESSAGES).reverse().map(renderMail).join('');
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="${REFRESH_INTERVAL_SECONDS}">
<link rel="icon" href="data:,">
<title>Homestand mailbox</title>
<style>
  :root { color-scheme: light dark; font-family: system-ui, sans-serif }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
  article { margin: 0.75rem 0; padding: 1rem; border-radius: 8px; background: #8882 }
  h2 { margin: 0.25rem 0; font-size: 1.25rem }
  p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>Homestand mailbox</h1>
${articles || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`;
}

/** One page that lists the newest messages first. */
export function createMailboxApp(messages: readonly ReceivedMail[]): Express {
  return express().get('/', (_request, response) => void response.send(renderPage(messages)));
}
