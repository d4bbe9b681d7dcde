import { once } from 'node:events';
import http from 'node:http';
import { teamsApi } from '@homestand/domain/api/teams';
import { setApiUrl } from '@/services/apiClient';
import { sendMutation } from '@/services/mutations';

test('a create keeps its Idempotency-Key until it succeeds', async () => {
  const keys = [];
  const server = http.createServer((request, response) => {
    if (keys.push(request.headers['idempotency-key']) === 1) request.destroy();
    else response.writeHead(201, { 'Content-Type': 'application/json', Connection: 'close' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  setApiUrl(`http://127.0.0.1:${server.address().port}`);
  const createPlayer = () => sendMutation(teamsApi.createPlayer, { params: { teamId: '1' }, body: { name: 'Ana' } });

  await expect(createPlayer()).rejects.toThrow('no API response');
  await createPlayer();
  await createPlayer();
  server.close();
  expect(keys).toEqual([expect.any(String), keys[0], expect.not.stringMatching(keys[0])]);
});
