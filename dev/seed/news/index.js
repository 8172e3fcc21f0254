export async function seedNews(_context) {}
