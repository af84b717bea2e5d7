/** Returns the SQL expression of a UserSummary. `alias` names a `users` row of the query. */
export function buildUserSummarySql(alias: string): string {
  return `json_build_object(
    'id', ${alias}.id,
    'displayName', ${alias}.display_name,
    'photoUrl', '/photos/' || ${alias}.photo_id
  )`;
}
