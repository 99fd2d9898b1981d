export async function seedReferenceData() {}
