export async function indexTitle(..._unused: unknown[]) {}
