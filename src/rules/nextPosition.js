/** The position after the last of a list that is in position order. */
export const nextPosition = records => (records.at(-1)?.position ?? -1) + 1;
