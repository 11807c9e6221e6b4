/** Joins details with middle dots. No-break spaces make the line wrap only between details. */
export function joinDetails(details: string[]): string {
  return details.map((detail) => detail.replaceAll(' ', '\u00a0')).join(' · ');
}
