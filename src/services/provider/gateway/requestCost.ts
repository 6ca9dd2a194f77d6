export type PathRequest = { path: string; cost?: number; optional?: boolean };

/** A path that is named twice is sent once. */
export function distinctRequests(requests: PathRequest[]): Required<PathRequest>[] {
  return [...new Set(requests.map(({ path }) => path))].map((path) => {
    const alike = requests.filter((request) => request.path === path);
    const cost = Math.max(...alike.map((request) => request.cost ?? 1));
    return { path, cost, optional: alike.every(({ optional }) => optional) };
  });
}

export function totalCost(requests: PathRequest[]): number {
  return distinctRequests(requests).reduce((sum, { cost }) => sum + cost, 0);
}
