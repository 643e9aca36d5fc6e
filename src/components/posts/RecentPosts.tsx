// SCAFFOLD
export function RecentPosts() {
  return null;
}
