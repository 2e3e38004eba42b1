import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import ListRow from 'common/ListRow/ListRow';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import EntrySheet from 'components/EntryDetail/EntrySheet';
import StatBlock from 'components/EntryDetail/StatBlock';
import {describeHealth} from 'components/HitPoints/healthWording';
import {concentrations, loseConcentration} from 'rules/concentration';
import {findCombatant, statBlockOf} from 'rules/fight';
import {editCombatant, removeCombatant, setDefeated} from 'rules/roster';
import {dotted} from 'rules/wording';
import CombatantForm from './CombatantForm';
import UsesCard from './UsesCard';

/** A combatant's stat block, and all that can be done to it as a whole. */
const CombatantSheet = ({fight, play, id}) => {
  const sheet = useSheet();
  const {submit, error} = useSheetSubmit();
  const combatant = findCombatant(fight, id);
  const {kind, displayName, ac, currentHp, defeated} = combatant;
  const statBlock = statBlockOf(fight, combatant);
  const spell = concentrations(fight).get(id);

  const act = (action, input) => submit(() => play(action, {...input, id}));

  const handleEdit = () =>
    sheet.push(
      <CombatantForm
        title={`Edit ${displayName}`}
        combatant={combatant}
        onSave={values => play(editCombatant, {...values, id})}
      />,
    );

  return (
    <Sheet
      holdsCards
      title={displayName}
      caption={dotted(
        describeHealth(combatant),
        ac !== null && `AC ${ac}`,
        statBlock && `${statBlock.size} ${statBlock.type}`,
      )}
      error={error}
      footer={
        <>
          <Button
            grow
            title="Remove"
            variant="danger"
            onPress={() => act(removeCombatant)}
          />
          {kind === 'monster' && currentHp > 0 && (
            <Button
              grow
              title={defeated ? 'Back in the fight' : 'Mark defeated'}
              variant="outline"
              onPress={() => act(setDefeated, {defeated: !defeated})}
            />
          )}
          <Button grow title="Edit" variant="outline" onPress={handleEdit} />
        </>
      }>
      {spell && (
        <Card isList>
          <ListRow
            title={spell}
            caption="Concentrating"
            controls={
              <Button
                title="End concentration"
                variant="link"
                onPress={() => act(loseConcentration)}
              />
            }
          />
        </Card>
      )}
      <UsesCard id={id} play={play} />
      {statBlock && (
        <StatBlock
          entry={statBlock}
          onOpenSpell={spellId =>
            sheet.push(<EntrySheet kind="spells" id={spellId} />)
          }
        />
      )}
    </Sheet>
  );
};

export default CombatantSheet;
