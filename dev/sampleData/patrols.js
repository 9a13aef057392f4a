export async function seedPatrols() {}
