export function NotificationCoordinator() {
  return null;
}
