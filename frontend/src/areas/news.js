import { ArticleScreen } from '../screens/News/ArticleScreen.jsx';

export default {
  screens: { Article: { component: ArticleScreen, title: 'news.title', path: 'news/:newsId' } },
};
