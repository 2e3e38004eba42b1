import ratings from 'assets/tables/challengeRatings.json';

/** Every challenge rating as it is written, lowest first: '0', '1/8' ... '30'. */
export const CHALLENGE_RATINGS = ratings.map(({cr}) => cr);

export const crToNumber = cr => {
  const [numerator, denominator = 1] = cr.split('/');
  return Number(numerator) / Number(denominator);
};

export const xpForCr = cr => ratings.find(rating => rating.cr === cr).xp;
