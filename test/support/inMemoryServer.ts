import { FakeClock } from '@evenkeel/dev-server/fakes/FakeClock';
import { InMemoryServer } from '@evenkeel/dev-server/fakes/InMemoryServer';
import { TEST_NOW } from './builders';

/** The in-memory server, with the lifecycle methods that `setUpServer` calls. */
export function createInMemoryServer() {
  return {
    ...new InMemoryServer(new FakeClock(TEST_NOW)),
    reset() {
      Object.assign(this, new InMemoryServer(new FakeClock(TEST_NOW)));
    },
    close() {},
  };
}
