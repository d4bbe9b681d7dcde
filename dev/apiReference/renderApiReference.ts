import { acceptsIdempotencyKey, IDEMPOTENCY_KEY_HEADER } from '@homestand/domain/api/endpoint';
import { errorResponseSchema } from '@homestand/domain/api/errors';
import {
  clientMessageSchema,
  INVALID_TOKEN_CLOSE_CODE,
  serverMessageSchema,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  TOKEN_PROTOCOL_PREFIX,
} from '@homestand/domain/api/socketMessages';
import { listLeagueKinds } from '@homestand/server/access/leagueKinds';
import type { Policy } from '@homestand/server/access/policies';
import { ROUTES_BY_SECTION, TOPICS } from '@homestand/server/features';
import type { Route } from '@homestand/server/http/route';
import { SchemaPrinter } from './SchemaPrinter.ts';

const AUDIENCE_LABELS: Record<Policy<object>['audience'][number], string> = {
  anyone: 'anyone',
  viewer: 'anyone who can see the league',
  signedIn: 'any signed-in user',
  operator: 'operators',
  channelMember: "the channel's members",
  staff: 'league staff',
  leagueMember: 'members of a private league',
  captain: "the team's captain",
  teamMember: "the team's members",
};

function renderCode(code: string): string {
  return `\`\`\`ts\n${code}\n\`\`\``;
}

function renderLink(heading: string): string {
  return `[${heading}](#${heading.toLowerCase().replaceAll(' ', '-')})`;
}

function renderResponse({ response, status, method }: Route['endpoint'], printer: SchemaPrinter): string[] {
  if (!response) return method === 'GET' ? [] : [`Response: ${status ?? 204}.`];
  const type = printer.printSchema(response, 'output');
  const label = `Response: ${status ?? 200}`;
  return printer.definitionsByName.has(type) ? [`${label}, ${renderLink(type)}.`] : [`${label}.`, renderCode(type)];
}

function renderRoute({ endpoint, policy }: Route, printer: SchemaPrinter): string[] {
  const { method, path, summary, query, body, upload, download } = endpoint;
  const kinds = listLeagueKinds(endpoint).join(', ');
  return [
    `### ${method} ${path}`,
    `${summary} Open to ${policy.audience.map((role) => AUDIENCE_LABELS[role]).join(' and ')}.`,
    ...(policy.audience.includes('staff') && kinds !== 'league' ? [`League kinds: ${kinds}.`] : []),
    ...(acceptsIdempotencyKey(endpoint) ? [`Accepts an \`${IDEMPOTENCY_KEY_HEADER}\`.`] : []),
    ...(query ? ['Query:', renderCode(printer.printSchema(query, 'input'))] : []),
    ...(download ? [`The response is a file of type \`${download.type}\`.`] : []),
    ...(upload
      ? [`The request is multipart, with a \`file\` of at most ${upload.maxBytes.toLocaleString('en')} bytes.`]
      : []),
    ...(body ? [upload ? 'Other parts:' : 'Body:', renderCode(printer.printSchema(body, 'input'))] : []),
    ...renderResponse(endpoint, printer),
  ];
}

function renderSocketSection(printer: SchemaPrinter): string[] {
  const topics = TOPICS.map(({ prefix }) => `\`${prefix}:<id>\``).join(', ');
  return [
    '## WebSocket',
    `Connect to \`${SOCKET_PATH}\`. Guests need no token for public topics. A token travels in the handshake: in the \`Authorization\` header, or as the subprotocols \`${SOCKET_PROTOCOL}\` and \`${TOKEN_PROTOCOL_PREFIX}<token>\`. An invalid token closes the socket with code ${INVALID_TOKEN_CLOSE_CODE}.`,
    `Topics: ${topics}.`,
    'The client sends:',
    renderCode(printer.printSchema(clientMessageSchema, 'input')),
    'The server sends:',
    renderCode(printer.printSchema(serverMessageSchema, 'output')),
  ];
}

function renderTypesSection({ definitionsByName }: SchemaPrinter): string[] {
  const definitions = [...definitionsByName].sort(([firstName], [secondName]) =>
    firstName.localeCompare(secondName, 'en'),
  );
  return ['## Types', ...definitions.flatMap(([name, definition]) => [`### ${name}`, renderCode(definition)])];
}

export function renderApiReference(): string {
  const printer = new SchemaPrinter();
  const paragraphs = [
    '# API reference',
    '`npm run docs:api` generates this page from the routes and their schemas.',
    [...Object.keys(ROUTES_BY_SECTION), 'WebSocket', 'Types'].map(renderLink).join(' · '),
    '## Conventions',
    'Bodies are JSON, and `?` marks an optional field. An `instant` is an ISO 8601 date and time with an offset. Send the token from `POST /auth/verify` as `Authorization: Bearer <token>`. [Architecture](architecture.md) describes the roles and limits.',
    'A call answers 400 for invalid input, 401 without a valid token, 403 without the role, 404 for an unknown id, 413 or 429 past a limit, and 503 while the database is unavailable. `fieldErrors` is keyed by the dotted path of each invalid field:',
    renderCode(printer.printSchema(errorResponseSchema, 'output')),
    `Where a call accepts the \`${IDEMPOTENCY_KEY_HEADER}\` header, a repeat with the same key and body within a day returns the first response and creates nothing.`,
    ...Object.entries(ROUTES_BY_SECTION).flatMap(([title, routes]) => [
      `## ${title}`,
      ...routes.flatMap((route) => renderRoute(route, printer)),
    ]),
    ...renderSocketSection(printer),
    ...renderTypesSection(printer),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}
