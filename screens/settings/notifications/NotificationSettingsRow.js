export default function NotificationSettingsRow() {
  return null;
}
