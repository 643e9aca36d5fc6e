// SCAFFOLD
export function PreviewArticleView() {
  return null;
}
