export async function seedForums() {}
