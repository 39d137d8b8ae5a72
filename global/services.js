let services = null;

/** Registers `{ device, database, imageStore }`. Start-up calls it before any screen renders. */
export function setServices(newServices) {
  services = newServices;
}

export function getServices() {
  return services;
}
