const DEV_SERVER_PORT = 8000;

/** The development server runs on the same computer as Metro. */
export function getDevApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${DEV_SERVER_PORT}`;
}
