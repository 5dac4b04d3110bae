import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Article } from '../../../domain/entities/aftercareContent';
import { libraryMessages } from '../../i18n/libraryMessages';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';

interface ArticleRowsProps {
  articles: readonly Article[];
  /** Called before an article opens. */
  onOpen?: () => void;
}

export const ArticleRows = ({
  articles,
  onOpen,
}: ArticleRowsProps): ReactNode => {
  const navigation = useNavigation();
  const handlePress = (articleId: string): void => {
    onOpen?.();
    navigation.navigate('Article', { articleId });
  };

  return (
    <RowGroup>
      {articles.map(({ id, title, sourceName, sourceYear }) => (
        <CardRow
          key={id}
          title={title}
          subtitle={libraryMessages.formatSourceLine(sourceName, sourceYear)}
          onPress={() => handlePress(id)}
        />
      ))}
    </RowGroup>
  );
};
