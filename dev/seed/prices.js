export async function seedPrices() {}
