/** Starts one server for the test file and empties it before each test. */
export function setUpServer(createServer) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await createServer());
  });
  beforeEach(async () => {
    await server.reset();
  });
  afterAll(async () => {
    await server.close();
  });
  return server;
}
