import {damageMentions} from './damageMentions';
import {conditionLabel, saveLabel} from './optionLabels';

// What can stand before an amount of damage.
const ENDS_IN_PLUS = /\bplus (?:an? )?(?:extra |additional )?$/i;
const ENDS_IN_OR = /\bor $|^ \($/i;
const ENDS_IN_TAKES =
  /\b(?:takes?|taking|suffers?|deals|extra|additional|another|failure:) $/i;
const TARGET_JUST_TAKES =
  /^[ ,.]*(?:and )?(?:the target|the creature|it) (?:also )?takes (?:an? )?(?:extra |additional )?$/i;

// What can stand after one.
const THEN_CONDITION =
  /^,? \(?(?:only )?(?:if|when|while|unless|against|vs|on a crit|with advantage|to (?!the target))/i;
const THEN_CIRCUMSTANCE =
  /^ \(?(?:with|in|during|on(?! a hit))\b|^ \([^)]*\bonly\)/i;
const THEN_SAVE =
  /^,? \(?(?:(?:or )?(?:one-)?half|on a fail|DC ?\d(?!.* or )|(?:if|unless)\b.{0,60}\bsav(?:e|ing))|\bsav(?:e|ing throw) (?:halves|negates|reduces|for half)|\bor takes half/i;

const SAVE = /\bsav(?:e|ing throw)\b|\bfailure\b|\bDC ?\d+ \w+ or\b/i;
const HALF_ON_SAVE = /\bhal(?:f|ves)\b(?! (?:of )?its)/i;
const CONDITION = /\b(?:if|when|while|unless|against|on a crit)/i;
const LATER =
  /\bat the (?:start|beginning|end) of|\b(?:each|every|per|after) (?:\d+ )?(?:round|turn|minute|hour|day|time)|\b(?:starts|ends) its turn|\b(?:whenever|ongoing|later)\b|\bon its (?:next )?turn|\bnext round/i;
const NOT_THIS_HIT =
  /\bmisses\b|(?<!target and )\b(?:each|every|all|any|other) creatures?\b|\ba creature (?:that|within)|^ ?if (?:[\w']+ ){1,3}takes $/i;

const SENTENCE_END = /(?<!\b(?:ft|vs))\.(?: |$)/;
const CLAUSE_END = /[,;]| and /;

const UNRELATED = {role: 'unrelated'};
const CERTAIN = {role: 'certain'};

const onSave = (naming, outcome) => ({
  role: 'extra',
  label: saveLabel(naming),
  doublesOnCrit: false,
  halvesOnSave: HALF_ON_SAVE.test(outcome),
});

const onCondition = (role, condition) => ({
  role,
  label: conditionLabel(condition),
  doublesOnCrit: !/\bcrit/i.test(condition),
  halvesOnSave: false,
});

const sentencesOf = text => text.split(SENTENCE_END);

const comesLater = rest => LATER.test(rest.split(CLAUSE_END)[0]);

const saysAny = (wordings, text) =>
  wordings.some(wording => wording.test(text));

// Damage that is listed with the hit may still be limited by the words after it.
const readListed = ({before, after, allBefore}) => {
  const [rest] = sentencesOf(after);
  if (comesLater(rest)) {
    return UNRELATED;
  }
  if (THEN_SAVE.test(rest)) {
    return onSave(rest, rest);
  }
  // A first amount "if held in one hand, or ..." is the usual case of a choice.
  const isFirst = before === allBefore;
  const isLimited = isFirst
    ? THEN_CONDITION.test(rest) && !ENDS_IN_OR.test(rest)
    : saysAny([THEN_CONDITION, THEN_CIRCUMSTANCE], rest);
  return isLimited ? onCondition('extra', rest) : CERTAIN;
};

// Damage with a subject and a verb of its own: "the target takes ...".
const readStatement = (mention, followsHit) => {
  const {before, afterJoined, allBefore} = mention;
  const [rest, nextSentence] = sentencesOf(afterJoined);
  const sentences = sentencesOf(allBefore);
  const opening = sentences.at(-1);
  const lead = sentencesOf(before).at(-1);
  // "On a failure" speaks of the save in the sentence before it.
  const setting = /\bfail/i.test(lead) ? sentences.slice(-2).join() : opening;

  if (LATER.test(setting) || comesLater(rest) || NOT_THIS_HIT.test(lead)) {
    return UNRELATED;
  }
  if (SAVE.test(opening)) {
    return onSave(allBefore, [rest, nextSentence].join());
  }
  if (THEN_SAVE.test(rest)) {
    return onSave(rest, rest);
  }
  if (CONDITION.test(lead)) {
    return onCondition('extra', lead.slice(lead.search(CONDITION)));
  }
  const isUnconditional = followsHit && TARGET_JUST_TAKES.test(before);
  return isUnconditional ? readListed(mention) : UNRELATED;
};

const readFirst = mention => {
  if (!saysAny([SAVE, CONDITION, LATER, SENTENCE_END], mention.before)) {
    return readListed(mention);
  }
  return ENDS_IN_TAKES.test(mention.before)
    ? readStatement(mention, false)
    : UNRELATED;
};

// Gives null when the mention only adds a part to the clause before it.
const readNext = (mention, previous) => {
  const {before, afterJoined, allBefore} = mention;
  const [rest] = sentencesOf(afterJoined);
  const followsHit = ['certain', 'alternative'].includes(previous.role);
  const offersChoice =
    ENDS_IN_OR.test(before) || (before === ', ' && THEN_CONDITION.test(rest));

  if (followsHit && offersChoice && !saysAny([SAVE, SENTENCE_END], before)) {
    return onCondition('alternative', rest);
  }
  if (previous.role === 'extra' && offersChoice && THEN_CONDITION.test(rest)) {
    return onCondition('extra', rest);
  }
  if (mention.isJoined) {
    return previous.role === 'certain' ? readListed(mention) : null;
  }
  if (ENDS_IN_PLUS.test(before)) {
    return saysAny([SAVE, LATER, SENTENCE_END], allBefore)
      ? readStatement(mention, followsHit)
      : readListed(mention);
  }
  return ENDS_IN_TAKES.test(before) || ENDS_IN_OR.test(before)
    ? readStatement(mention, followsHit)
    : UNRELATED;
};

/**
 * Sorts the damage in what follows "Hit:" into `{role, mentions}`. A role is
 * 'certain', 'alternative', 'extra' or 'unrelated', and the middle two come
 * with `label`, `doublesOnCrit` and `halvesOnSave`.
 */
export const damageClauses = hitText => {
  const clauses = [];
  for (const mention of damageMentions(hitText)) {
    const previous = clauses.at(-1);
    const clause = previous ? readNext(mention, previous) : readFirst(mention);
    if (clause) {
      clauses.push({...clause, mentions: [mention]});
    } else {
      previous.mentions.push(mention);
    }
  }
  return clauses;
};
