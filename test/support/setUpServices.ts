import { openSignedInServices } from './testPhone';

/** Returns a function that signs a phone in without React, and stops its services after the test. */
export function setUpServices(server) {
  const runningServices = [];
  afterEach(() => runningServices.splice(0).forEach((services) => services.stopServices()));
  return async (user, phone = undefined) => {
    const services = await openSignedInServices(server, user, phone);
    runningServices.push(services);
    return services;
  };
}
