/** What an audit entry can be: the name of a route or, for orders that were moved, their new status. */
export const AUDITED_ACTIONS = [
  ...['packed', 'shipped', 'delivered', 'cancelled', 'returned'],
  ...['setTrackingNote', 'collectCash', 'refundLine', 'retryRefunds'],
  ...['replyToComplaint', 'closeComplaint', 'saveShop'],
  ...['createProduct', 'saveProduct', 'retireProduct', 'sellAgain', 'adjustStock'],
  ...['publishProducts', 'publishPrices', 'withdrawPrices', 'publishWeather', 'matchDistricts'],
  ...['saveNews', 'removeNews', 'saveMedia', 'removeMedia', 'saveEpisode', 'removeEpisode'],
  ...['saveForum', 'createCropForums', 'hideContent', 'restoreContent', 'dismissReport'],
  ...['setRole', 'suspend', 'reinstate'],
];
