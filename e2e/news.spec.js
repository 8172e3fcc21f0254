import { expect, test } from './support/fixtures.js';
import { importRows } from '../dev/seed/importRows.js';
import { NEWS_ARTICLES } from '../dev/seed/news/index.js';

const getTitle = (article, field = 'en') => article[field][0];
const getRow = (app, article, field) => app.page.getByRole('button', { name: getTitle(article, field) });
const getArticleFrame = (app) => app.page.locator('iframe').contentFrame();

async function openArticle(app, article, field) {
  await getRow(app, article, field).click();
  await expect(getArticleFrame(app).getByRole('heading', { level: 1 })).toHaveText(getTitle(article, field));
}

test('Home shows the latest 3 items, and an article shows its image and opens links outside the app', async ({
  app,
}) => {
  await app.open('/');
  await expect(app.getButton(/(Market|Provider) · /)).toContainText(
    NEWS_ARTICLES.slice(0, 3).map((article) => getTitle(article)),
  );
  await expect(getRow(app, NEWS_ARTICLES[3])).toBeHidden();
  await app.auditScreen('news-home-en');

  await openArticle(app, NEWS_ARTICLES[0]);
  // An image that failed to load has no height.
  await expect
    .poll(async () => (await getArticleFrame(app).locator('img').boundingBox())?.height)
    .toBeGreaterThan(100);
  await app.auditScreen('news-detail-en');
  await app.page
    .context()
    .route('https://www.banyan.example/**', (route) => route.fulfill({ body: 'Guide' }));
  const [browserPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    getArticleFrame(app).getByRole('link').click(),
  ]);
  await expect(browserPage).toHaveURL('https://www.banyan.example/guides/choosing-funds');
  await expect(getArticleFrame(app).getByRole('link')).toBeVisible();
});

test('the list pages to its oldest item and filters by category', async ({ app }) => {
  await app.open('/news');
  await expect(getRow(app, NEWS_ARTICLES[0])).toBeVisible();
  await app.auditScreen('news-list-en');
  await getRow(app, NEWS_ARTICLES[0]).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(getRow(app, NEWS_ARTICLES.at(-1))).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(app.getButton('Load more')).toBeHidden();

  await app.getByRole('radio', 'Provider').click();
  await expect(
    getRow(
      app,
      NEWS_ARTICLES.find(({ category }) => category === 'provider'),
    ),
  ).toBeInViewport();
  await expect(app.getButton(/Market · /)).toHaveCount(0);
});

test('a language change shows the Chinese items, and English where there is no translation', async ({
  app,
}) => {
  await app.open('/news');
  await expect(getRow(app, NEWS_ARTICLES[0])).toBeVisible();
  await app.selectTab('Me');
  await app.getByRole('radio', '繁體中文').click();
  await app.selectTab('資訊');
  await expect(getRow(app, NEWS_ARTICLES[0], 'zh')).toBeVisible();
  await app.auditScreen('news-list-zh-Hant');
  await openArticle(app, NEWS_ARTICLES[2], 'zh');
  await app.auditScreen('news-detail-zh-Hant');

  await app.pressButton('返回');
  await openArticle(
    app,
    NEWS_ARTICLES.find((article) => !article.zh),
  );
  await expect(getArticleFrame(app).getByText('只有英文版')).toBeVisible();
});

test('an item that was listed but never opened can be read offline after a restart', async ({
  app,
  server,
}) => {
  await app.open('/');
  await expect.poll(async () => Object.keys(await app.readStorage()).join()).toContain('getNews');
  // The preview's own files need the network, so only the API is unreachable during the restart.
  await app.page.route(`${server.url}/**`, (route) => route.abort());
  await app.restart('/news');
  await expect(getRow(app, NEWS_ARTICLES[2])).toBeVisible();
  await app.setOffline(true);
  await app.getByRole('radio', 'Market').click();
  await expect(app.getButton(/Provider · /)).toHaveCount(0);
  await openArticle(app, NEWS_ARTICLES[2]);
  await expect(getArticleFrame(app).getByRole('main')).toContainText(NEWS_ARTICLES[2].en.at(-1));
  await expect(app.getByText(/You’re offline. Last updated/)).toBeVisible();
  await app.auditScreen('news-detail-offline-en');
});

test('a title stays text, a withdrawn item says so, and an empty list explains itself', async ({
  app,
  server,
}) => {
  await server.pool.query('DELETE FROM news_items');
  const key = { id: '公告 1/2?', lang: 'en' };
  const title = 'Fees <b>&amp;</b> charges';
  await importRows(server, 'news', [
    { ...key, title, category: 'provider', body: 'Text', published_at: '2024-01-02' },
  ]);
  await app.open('/news');
  await openArticle(app, { en: [title] });

  await importRows(server, 'news', [key], { isDelete: true });
  await app.restart(`/news/${encodeURIComponent(key.id)}`);
  await expect(app.getByRole('heading', 'This article isn’t available')).toBeVisible();
  await app.auditScreen('news-unavailable-en');
  await app.pressButton('All news');
  await expect(app.getByRole('heading', 'No news yet')).toBeVisible();
  await app.auditScreen('news-empty-en');
});
