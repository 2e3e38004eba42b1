import Button from 'common/Button/Button';
import Sheet from 'common/Sheet/Sheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import {Body} from 'common/Text/Text';
import RulesText from 'components/EntryDetail/RulesText';
import {useQuery} from 'hooks/useQuery';
import {loseConcentration} from 'rules/concentration';
import {removeEffect} from 'rules/effects';
import {nameOf} from 'rules/fight';
import {dotted} from 'rules/wording';
import {loadEffectRules} from 'store/actions';
import {timeLeft} from './effectWording';

/** One effect: when it counts down, its rules, and the ways to end it. */
const EffectSheet = ({fight, play, ownerId, effect}) => {
  const {name, isCondition, roundsLeft, countsAt, turnOfId, casterId} = effect;
  const {submit, error} = useSheetSubmit();
  const {data: rules} = useQuery(loadEffectRules, {name, isCondition});

  return (
    <Sheet
      title={name}
      caption={dotted(nameOf(fight, ownerId), timeLeft(effect))}
      error={error}
      footer={
        <>
          {casterId && (
            <Button
              grow
              title="End concentration"
              variant="danger"
              onPress={() =>
                submit(() => play(loseConcentration, {id: casterId}))
              }
            />
          )}
          <Button
            grow
            title="Remove"
            label={`Remove ${name}`}
            variant="danger"
            onPress={() => submit(() => play(removeEffect, {ownerId, effect}))}
          />
        </>
      }>
      {roundsLeft !== null && (
        <Body tone="muted">
          Counts down at the {countsAt} of {nameOf(fight, turnOfId ?? ownerId)}
          's turn.
        </Body>
      )}
      {casterId && (
        <Body tone="muted">
          {nameOf(fight, casterId)} is concentrating on it.
        </Body>
      )}
      {rules ? <RulesText text={rules} rollLabel={name} /> : null}
    </Sheet>
  );
};

export default EffectSheet;
