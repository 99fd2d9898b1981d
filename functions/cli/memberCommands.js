export function addMemberCommands() {}
