export async function seedOrders() {}
