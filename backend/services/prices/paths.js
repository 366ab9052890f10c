export const digestPath = (districtId) => `districtDigests/${districtId}`;
export const historyPath = (districtId) => `${digestPath(districtId)}/priceDays`;
export const alertsPath = (uid) => `preferences/${uid}/priceAlerts`;
