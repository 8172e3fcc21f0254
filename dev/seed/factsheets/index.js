export async function seedFactsheets(_context) {}
