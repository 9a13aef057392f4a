export async function seedWatchlist() {}
