const ICONS = { cod: 'cash-outline', online: 'phone-portrait-outline' };

/** The ways to pay that a useShop result offers. */
export const payOptions = (t, shop) =>
  (shop.data?.payOnline ? ['cod', 'online'] : ['cod']).map((value) => ({
    value,
    icon: ICONS[value],
    title: t(`orders.pay.${value}`),
    hint: t(`orders.pay.${value}Hint`),
  }));
