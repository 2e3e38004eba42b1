/** What one of each of a monster's lists is called. */
export const FEATURE_TITLES = {
  traits: 'Trait',
  actions: 'Action',
  bonusActions: 'Bonus action',
  reactions: 'Reaction',
  legendary: 'Legendary action',
};
