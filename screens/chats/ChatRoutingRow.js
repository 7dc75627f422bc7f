export default function ChatRoutingRow() {
  return null;
}
