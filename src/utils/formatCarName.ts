export function formatCarName({ make, model }: { make: string; model: string }): string {
  return `${make} ${model}`;
}
