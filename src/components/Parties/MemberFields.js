import FieldRow from 'common/Field/FieldRow';
import FormInput from 'common/Form/FormInput';
import {Caption} from 'common/Text/Text';
import FighterFields from './FighterFields';

const MemberFields = ({control, autoFocus}) => (
  <>
    <FieldRow>
      <FormInput
        control={control}
        name="name"
        label="Name"
        kind="name"
        autoFocus={autoFocus}
        selectTextOnFocus
      />
      <FormInput control={control} name="level" label="Level" kind="number" />
    </FieldRow>
    <FighterFields control={control} />
    <Caption>HP, AC and Dex are optional. Dex breaks initiative ties.</Caption>
  </>
);

export default MemberFields;
