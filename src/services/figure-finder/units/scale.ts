/** What a number may have to be multiplied by, the likeliest first. One factor alone is settled. */
export type Scale = { group: string; factors: number[] };
