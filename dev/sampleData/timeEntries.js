export async function seedTimeEntries() {}
