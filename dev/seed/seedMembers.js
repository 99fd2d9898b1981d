export async function seedMembers() {}
