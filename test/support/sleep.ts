import { SimulatedRing } from '@evenkeel/dev-app/fakes/SimulatedRing';
import { toRingTime } from '@evenkeel/domain/ringClock';
import { NEW_YORK } from './builders';
import { createTestUser } from './testUser';

export async function createPremiumUser(server) {
  const user = await createTestUser(server);
  const kit = await server.issueKit();
  await user.sendRequest('POST', '/premium/activate', { code: kit.activationCode });
  return { ...user, kit };
}

/** A ring whose clock is right. */
export function createRing(server, files = []) {
  const ring = new SimulatedRing(server.clock);
  ring.setRingTime(toRingTime(server.clock.getNow(), NEW_YORK));
  ring.files = files;
  return ring;
}
