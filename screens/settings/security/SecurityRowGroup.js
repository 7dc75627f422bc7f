export default function SecurityRowGroup() {
  return null;
}
