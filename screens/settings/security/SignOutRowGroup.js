export default function SignOutRowGroup() {
  return null;
}
