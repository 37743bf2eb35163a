export function AppointmentDetailScreen() {
  return null;
}
