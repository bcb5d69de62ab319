import { createPushGateway } from '../../../src/platform/pushGateway';

test('reports that no push service can reach the phone', async () => {
  expect(await createPushGateway().register('token')).toBe(false);
});
