/** Always selects the same option for the same `id`. */
export function selectByHash<Option>(id: string, options: readonly [Option, ...Option[]]): Option {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return options[hash % options.length] ?? options[0];
}
