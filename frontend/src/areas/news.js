import { ArticleScreen } from '../screens/News/ArticleScreen.jsx';

export default {
  screens: { Article: { getComponent: () => ArticleScreen, title: 'news.title', path: 'news/:newsId' } },
};
