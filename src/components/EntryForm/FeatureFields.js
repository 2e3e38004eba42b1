import {useFieldArray} from 'react-hook-form';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import FormInput from 'common/Form/FormInput';
import {Stack} from 'common/Layout/Layout';
import {FEATURE_TITLES} from 'components/EntryDetail/featureTitles';

const ATTACK_EXAMPLE =
  'e.g. +4 to hit, reach 5 ft. Hit: 5 (1d6 + 2) slashing damage.';

/** One of a monster's lists, with rows to add and remove. */
const FeatureFields = ({control, list}) => {
  const {fields, append, remove} = useFieldArray({control, name: list});
  const title = FEATURE_TITLES[list];
  const noun = title.toLowerCase();

  return (
    <Card
      title={`${title}s`}
      action={
        <Button
          title="Add"
          label={`Add ${noun}`}
          icon="add"
          variant="link"
          onPress={() => append({name: '', text: ''})}
        />
      }>
      {fields.map(({id}, index) => (
        <Stack key={id}>
          <FormInput
            control={control}
            name={`${list}.${index}.name`}
            label={`${title} ${index + 1} name`}
            kind="name"
          />
          <FormInput
            control={control}
            name={`${list}.${index}.text`}
            label={`${title} ${index + 1} text`}
            kind="prose"
            placeholder={list === 'actions' ? ATTACK_EXAMPLE : undefined}
          />
          <Button
            title={`Remove ${noun} ${index + 1}`}
            variant="danger"
            onPress={() => remove(index)}
          />
        </Stack>
      ))}
    </Card>
  );
};

export default FeatureFields;
