import { AuditPage } from '../audit/AuditPage.jsx';
import { ComplaintsPage } from '../complaints/ComplaintsPage.jsx';
import { ForumsPage } from '../forums/ForumsPage.jsx';
import { ImportsPage } from '../imports/ImportsPage.jsx';
import { OrdersPage } from '../orders/OrdersPage.jsx';
import { PeoplePage } from '../people/PeoplePage.jsx';
import { PricesPage } from '../prices/PricesPage.jsx';
import { ProductsPage } from '../products/ProductsPage.jsx';
import { MediaPage } from '../publishing/MediaPage.jsx';
import { NewsPage } from '../publishing/NewsPage.jsx';
import { ReportsPage } from '../reports/ReportsPage.jsx';
import { ShopPage } from '../shop/ShopPage.jsx';
import { TodayPage } from '../today/TodayPage.jsx';

/** The sidebar, group by group. A page's name is also its path under /console. */
export const PAGE_GROUPS = [
  [{ name: 'today', icon: 'sunny', component: TodayPage }],
  [
    { name: 'orders', icon: 'cube', component: OrdersPage },
    { name: 'complaints', icon: 'chatbox-ellipses', component: ComplaintsPage },
    { name: 'products', icon: 'pricetags', component: ProductsPage },
    { name: 'shop', icon: 'storefront', component: ShopPage },
  ],
  [
    { name: 'imports', icon: 'cloud-upload', component: ImportsPage },
    { name: 'prices', icon: 'stats-chart', component: PricesPage },
    { name: 'news', icon: 'newspaper', component: NewsPage },
    { name: 'media', icon: 'play-circle', component: MediaPage },
  ],
  [
    { name: 'forums', icon: 'chatbubbles', component: ForumsPage },
    { name: 'reports', icon: 'flag', component: ReportsPage },
    { name: 'people', icon: 'people', component: PeoplePage },
    { name: 'audit', icon: 'receipt', component: AuditPage },
  ],
];

export const PAGES = PAGE_GROUPS.flat();
