export function MessagingConnection() {
  return null;
}
