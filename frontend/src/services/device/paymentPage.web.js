/** In this tab: a second one could not open the app's database when the gateway sends it back. */
export const openPaymentPage = (url) => window.location.assign(url);
