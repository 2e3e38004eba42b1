import {useSelector} from 'react-redux';
import Card from 'common/Card/Card';
import Choices from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import {useSave} from 'hooks/useSave';
import {saveSettings} from 'store/actions';
import {selectSettings} from 'store/selectors';
import CombatOptions from './CombatOptions';

const METHODS = [
  {value: '2014', title: '2014 thresholds'},
  {value: '2024', title: '2024 budgets'},
];

const RulesCard = () => {
  const {difficultyMethod} = useSelector(selectSettings);
  const save = useSave();
  return (
    <Card title="Table rules">
      <Field label="Rate difficulty by">
        <Choices
          label="Rate difficulty by"
          options={METHODS}
          value={difficultyMethod}
          onChange={method => save(saveSettings({difficultyMethod: method}))}
        />
      </Field>
      <CombatOptions />
    </Card>
  );
};

export default RulesCard;
