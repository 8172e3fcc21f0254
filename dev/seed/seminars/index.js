export async function seedSeminars(_context) {}
