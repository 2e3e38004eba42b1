import {useSelector} from 'react-redux';
import Card from 'common/Card/Card';
import ListRow from 'common/ListRow/ListRow';
import {notifyFailure} from 'common/Notice/notify';
import Stepper from 'common/Stepper/Stepper';
import {stepUse} from 'rules/uses';
import {selectCombatantRow} from 'store/selectors';

const LIMITS = {
  legendary: ({max}) => `${max} a round`,
  recharge: ({rechargeOn}) => `Recharges on ${rechargeOn} or more`,
  day: ({max}) => `${max} a day`,
  rest: () => 'Recharges after a rest',
};

/** Every limited ability of a monster, to spend or to give back. */
const UsesCard = ({id, play}) => {
  // Read live, since the sheet stays open as they change.
  const uses = useSelector(
    state => selectCombatantRow(state, id)?.combatant.uses,
  );
  return (
    uses?.length > 0 && (
      <Card isList title="Uses left">
        {uses.map(use => (
          <ListRow
            key={use.name}
            title={use.name}
            caption={LIMITS[use.kind](use)}
            controls={
              <Stepper
                name={use.name}
                value={use.left}
                max={use.max}
                onStep={step =>
                  play(stepUse, {id, name: use.name, step}).catch(notifyFailure)
                }
              />
            }
          />
        ))}
      </Card>
    )
  );
};

export default UsesCard;
