export function buildJoinLink(joinCode) {
  return `chalkup://join/${joinCode}`;
}

/** `parseJoinCode` reads the code from the link, whatever the group's name contains. */
export function buildInviteMessage(group, downloadUrl) {
  return [
    `Join ${group.name} on Chalkup with the code ${group.join_code}`,
    downloadUrl && `Get the app: ${downloadUrl}`,
    `Already have it? ${buildJoinLink(group.join_code)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
