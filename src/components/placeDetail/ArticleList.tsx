import type { Article } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

export function ArticleList({ articles }: { articles: Article[] }) {
  const navigation = useNavigation();
  if (articles.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Articles" iconName="newspaper" />
      <RowGroup>
        {articles.map(({ id, title, url, source }) => (
          <MenuRow
            key={id}
            title={title}
            subtitle={source}
            iconName="document-text"
            tone="violet"
            onPress={() => navigation.navigate('Article', { url, title })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
