// SCAFFOLD
export function ProfileScreen() {
  return null;
}
