import {useQuery} from 'hooks/useQuery';
import {isSpellcasting, spellCandidates} from 'rules/spellMentions';
import {loadSpellIds} from 'store/actions';
import RulesText from './RulesText';

const Spellcasting = ({monster, ...props}) => {
  const {data: spellIds} = useQuery(loadSpellIds, spellCandidates(monster));
  return <RulesText {...props} spellIds={spellIds} />;
};

/** One trait or action. The spells that it lists link to their pages. */
const Feature = ({monster, feature, onOpenSpell}) => {
  const props = {
    lead: feature.name,
    text: feature.text,
    rollLabel: `${monster.name}: ${feature.name}`,
  };
  return isSpellcasting(feature) ? (
    <Spellcasting {...props} monster={monster} onOpenSpell={onOpenSpell} />
  ) : (
    <RulesText {...props} />
  );
};

export default Feature;
