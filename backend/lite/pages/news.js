import { formatDay } from '@haatbaat/domain/dates.js';
import { documentId, parse } from '@haatbaat/domain/fields.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { listNews, readArticle } from '../../services/news/read.js';
import { emptyState, menu, paragraph } from '../blocks.js';
import { publicLink } from '../links.js';
import { pageOfRun, pageOfText } from '../paging.js';

const dayOf = ({ t, today }, { publishedAt }) => formatDay(t, indianDay(publishedAt), today);

export const news = {
  access: 'public',
  async show(visit) {
    const { t, context, language, district, query } = visit;
    const after = parse(pageCursor(), query.after);
    const { shown, next } = pageOfRun(
      await listNews(context, { language, stateId: district.stateId, after }),
      query,
    );
    const entryOf = (item) => ({
      label: item.title,
      details: [dayOf(visit, item)],
      href: publicLink(visit, 'article', { id: item.id }),
    });
    return {
      title: t('news.title'),
      blocks: [
        shown.length > 0 ? menu(shown.map(entryOf)) : emptyState(t('news.empty'), t('news.emptyHint')),
      ],
      more: next && publicLink(visit, 'news', next),
    };
  },
};

export const article = {
  access: 'public',
  async show(visit) {
    const { t, context, language, query } = visit;
    const item = await readArticle(context, { newsId: parse(documentId(), query.id), language });
    const { text, next } = pageOfText([item.body], query);
    return {
      title: t('news.title'),
      subtitle: dayOf(visit, item),
      blocks: [
        item.language !== language && paragraph(t('news.notTranslated'), 'warn'),
        paragraph(item.title, 'strong'),
        paragraph(text),
        !next && item.source && paragraph(t('news.source', { source: item.source }), 'quiet'),
      ],
      more: next && publicLink(visit, 'article', { id: item.id, p: next }),
      back: publicLink(visit, 'news'),
    };
  },
};
