/** `장미상회 · 양재`: the market tells namesakes apart. */
export function wholesalerLabel({ name, marketName }: { name: string; marketName: string }): string {
  return marketName ? `${name} · ${marketName}` : name;
}
