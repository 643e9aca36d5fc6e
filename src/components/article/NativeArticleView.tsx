// SCAFFOLD
export interface ArticleViewProps {}

export function NativeArticleView(props: ArticleViewProps) {
  return null;
}
