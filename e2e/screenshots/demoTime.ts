/** Returns 10:52 in London today, when the demo admin is between two appointments. */
export function getDemoNow() {
  const londonNow = new Date(new Date().toLocaleString('en-US', { timeZone: 'Europe/London' }));
  return new Date(Date.now() + new Date(londonNow).setHours(10, 52, 0) - londonNow.getTime());
}
