// SCAFFOLD
export function FakeArticleView() {
  return null;
}
