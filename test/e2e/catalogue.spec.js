// These journeys browse the sample shop and order nothing from it.
import { saveProduct, setProductActive } from '@haatbaat/backend/services/catalogue/products.js';
import { cropName } from '@haatbaat/domain/crops/index.js';
import { button, expect, field, openTab, relaunchOffline, shown, test } from '../support/e2e.js';
import { addProduct } from '../support/products.js';

const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}.*₹`) });
const listed = (page) => page.getByRole('button', { name: /% (off|છૂટ)/ });

test('market: search in three scripts finds the same products, with no signal', async ({ newMember }) => {
  const { page, t } = await newMember({ language: 'gu', crops: ['banana'] });
  await openTab(page, t('common.tabs.market'));
  const recommended = page.getByRole('group', { name: t('catalogue.recommended') });
  await expect(
    recommended
      .getByRole('button', { name: t('catalogue.reasons.cropInSeason', { crop: cropName(t, 'banana') }) })
      .first(),
  ).toBeVisible();

  await relaunchOffline(page);
  await expect(shown(page, t('common.offline')).last()).toBeVisible();
  const search = page.getByRole('searchbox', { name: t('catalogue.search') });
  const results = [];
  for (const word of ['kapas', 'કપાસ', 'பருத்தி', 'cotton']) {
    await search.fill('tractor');
    await expect(shown(page, t('common.noMatch'))).toBeVisible();
    await search.fill(word);
    await expect(listed(page).first()).toHaveAccessibleName(/^હાઇબ્રિડ કપાસ બિયારણ/);
    await expect(listed(page).nth(3)).toBeAttached();
    results.push([
      await shown(page, /^\d+ વસ્તુઓ$/).innerText(),
      ...(await listed(page).allInnerTexts()).slice(0, 4),
    ]);
  }
  expect(results).toEqual(results.map(() => results[0]));

  await search.fill('uria');
  await card(page, 'નીમ કોટેડ યુરિયા').click();
  await button(page, t('catalogue.addToCart')).click();
  await expect(button(page, `${t('orders.cart.title')}, 1`)).toBeVisible();
});

test('market: a grower narrows the list, reads the warnings and works out a dose', async ({
  newMember,
  backend,
}) => {
  const rope = await addProduct(backend, { name: { en: `Rope ${Date.now()}` }, category: 'other' });
  const { page } = await newMember();
  await openTab(page, 'Market');
  await page.getByRole('radio', { name: 'Pesticide' }).click();
  await button(page, 'All crops').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('bhindi');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await page.getByRole('dialog').getByRole('radio').click();
  await button(page, 'Sort').click();
  await button(page, 'Lowest price').click();
  await expect(listed(page)).toHaveText([/₹165/, /₹199/, /₹479/, /₹820/, /₹445.*Out of stock/]);

  await card(page, 'Imidacloprid 17.8% SL, 100 ml').click();
  await expect(shown(page, 'Rakshavan · 100 ml · ₹1,990 per litre')).toBeVisible();
  await expect(shown(page, 'Yellow label: highly toxic')).toBeVisible();
  await expect(shown(page, 'Wait 40 days after use')).toBeVisible();
  await field(page, 'Size of your field').fill('two');
  await expect(page.getByRole('alert')).toContainText('Enter a number');
  await field(page, 'Size of your field').fill('२');
  await page.getByRole('radio', { name: 'Hectare' }).click();
  await expect(shown(page, 'You need 247 ml')).toBeVisible();
  await button(page, 'Put 3 packs in the cart').click();
  await expect(button(page, 'Cart, 3')).toBeVisible();

  await page.getByRole('radio', { name: /^500 ml/ }).click();
  await expect(shown(page, '1 pack of 500 ml, for ₹820')).toBeVisible();
  await page.getByRole('radio', { name: /^250 ml/ }).click();
  await expect(button(page, 'Out of stock')).toBeDisabled();
  await button(page, 'Back').click();

  // The saved list catches up with whatever an opened product shows to have changed.
  const search = page.getByRole('searchbox');
  await search.fill(rope.name.en);
  await button(page, 'Show all products').click();
  await search.fill(rope.name.en);
  await saveProduct(backend, { ...rope, pricePaise: 555_00 });
  await card(page, rope.name.en).click();
  await expect(shown(page, '₹555')).toBeVisible();
  await expect(shown(page, 'How much do I need?')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(card(page, rope.name.en)).toContainText('₹555');

  await setProductActive(backend, { productId: rope.id, active: false });
  await card(page, rope.name.en).click();
  await expect(button(page, 'No longer sold')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(shown(page, 'Nothing found')).toBeVisible();
});
