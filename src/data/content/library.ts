import type {
  Article,
  PreparationItem,
  Source,
} from '../../domain/entities/aftercareContent';
import articles from './articles.json';
import preparationItems from './preparationItems.json';
import sources from './sources.json';

export const ARTICLES: readonly Article[] = articles;
export const SOURCES: readonly Source[] = sources;
export const PREPARATION_ITEMS: readonly PreparationItem[] = preparationItems;

export const WARNING_SIGNS_ARTICLE_ID = 'infection';
export const PREPARATION_ARTICLE_ID = 'preparing';
