export async function seedFeed() {}
